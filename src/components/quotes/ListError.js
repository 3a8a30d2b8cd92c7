// An error about a whole list, such as one that must not be empty.
import Text from '../common/Text';

const ListError = ({ editor: { listError } }) =>
  listError ? (
    <Text role="alert" variant="secondary" color="danger">
      {listError}
    </Text>
  ) : null;

export default ListError;
