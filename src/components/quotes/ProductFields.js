// The product and warranty of one tier. `pathPrefix` locates the tier in the enclosing form.
import { TIER_LABELS } from '../../../domain/quoteTiers';
import TextField from '../forms/TextField';

const ProductFields = ({ tier, pathPrefix }) => (
  <>
    <TextField
      name={`${pathPrefix}product`}
      label={`${TIER_LABELS[tier]} product`}
    />
    <TextField
      name={`${pathPrefix}warranty`}
      label={`${TIER_LABELS[tier]} warranty`}
    />
  </>
);

export default ProductFields;
