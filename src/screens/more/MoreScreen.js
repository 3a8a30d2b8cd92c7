// The More tab: the way to everything that has no tab of its own.
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import ScrollBody from '../../components/layout/ScrollBody';
import TabScreen from '../../components/layout/TabScreen';
import { listMenuGroups } from '../../constants/menu';
import { useCompany, useIsOwner } from '../../hooks/useAccount';

const MoreScreen = ({ navigation }) => {
  const company = useCompany();
  const isOwner = useIsOwner();
  return (
    <TabScreen title="More" subtitle={company.name}>
      <ScrollBody>
        {listMenuGroups(isOwner).map(({ caption, items }) => (
          <ListGroup key={caption} caption={caption}>
            {items.map(({ screenName, title, icon }) => (
              <ListRow
                key={screenName}
                title={title}
                icon={icon}
                onPress={() => navigation.navigate(screenName)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollBody>
    </TabScreen>
  );
};

export default MoreScreen;
