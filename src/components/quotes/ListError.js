// An error about a whole list, such as one that must not be empty.
import FieldError from '../forms/FieldError';

const ListError = ({ editor: { listError } }) =>
  listError ? <FieldError message={listError} /> : null;

export default ListError;
