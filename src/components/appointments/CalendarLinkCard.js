// A newly made calendar link, with the ways to subscribe to it.
import { Linking, Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { showToast } from '../../services/feedback';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Text from '../common/Text';

const CalendarLinkCard = ({ url }) => {
  const { clipboard } = useDevice();
  const [copyLink] = useAction(async () => {
    await clipboard.copyText(url);
    showToast('Link copied');
  });
  const [openCalendarApp] = useAction(() =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')),
  );
  return (
    <Card title="Your private link">
      <Text selectable variant="label">
        {url}
      </Text>
      <Notice
        tone="amber"
        message="It’s shown only now. Anyone who has it can read your appointments."
      />
      {/* Android has no handler for webcal links. */}
      {Platform.OS !== 'android' && (
        <Button label="Add to my calendar" onPress={openCalendarApp} />
      )}
      <Button variant="secondary" label="Copy link" onPress={copyLink} />
      <Text variant="secondary">
        For Google Calendar, open it on a computer and paste the link under
        Other calendars, From URL.
      </Text>
    </Card>
  );
};

export default CalendarLinkCard;
