// The few people most worth a call, each with the reason.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCallSuggestions } from '../../../domain/followUpSuggestions';
import { colors } from '../../constants/theme';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useCallContact } from '../../hooks/useCallContact';
import { useRecords, useRecordsById } from '../../hooks/useRecords';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import TodayCard from './TodayCard';

const CallNextCard = ({ now }) => {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { timeZone } = useCompany();
  const callContact = useCallContact();
  const leadsById = useRecordsById('leads');
  const quotes = useRecords('quotes');
  const followUps = useRecords('followUps');
  const suggestions = useMemo(
    () =>
      listCallSuggestions({
        leadsById,
        quotes,
        followUps,
        userId,
        now,
        timeZone,
      }),
    [leadsById, quotes, followUps, userId, now, timeZone],
  );

  return (
    suggestions.length > 0 && (
      <TodayCard icon="phone-outgoing" title="Call next">
        <View>
          {suggestions.map(({ lead: { id: leadId, name, phone }, reason }) => (
            <Row key={leadId}>
              <View style={styles.fill}>
                <ListRow
                  title={name}
                  detail={reason}
                  trailing={null}
                  onPress={() => navigation.navigate('LeadDetail', { leadId })}
                />
              </View>
              <IconButton
                icon="phone"
                color="action"
                label={`Call ${name}`}
                onPress={() => callContact({ phone, leadId, name })}
                style={styles.callButton}
              />
            </Row>
          ))}
        </View>
      </TodayCard>
    )
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  callButton: { backgroundColor: colors.surfaceTint },
});

export default CallNextCard;
