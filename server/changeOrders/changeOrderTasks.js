import { deliverSignedChangeOrder } from './changeOrderDelivery.js';

export default { deliverSignedChangeOrder: { run: deliverSignedChangeOrder } };
