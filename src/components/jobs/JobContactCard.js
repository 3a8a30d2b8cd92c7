// A job's customer and site, with Navigate.
import { useOpenDirections } from '../../hooks/useOpenDirections';
import Button from '../common/Button';
import ContactCard from '../customers/ContactCard';

const JobContactCard = ({ job: { customerPhone, customerEmail, address } }) => {
  const openDirections = useOpenDirections();
  return (
    <ContactCard
      contact={{ phone: customerPhone, email: customerEmail, address }}
      action={
        address ? (
          <Button
            variant="text"
            icon="navigation-variant-outline"
            label="Navigate"
            onPress={() => openDirections({ address })}
          />
        ) : null
      }
    />
  );
};

export default JobContactCard;
