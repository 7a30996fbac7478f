import { account } from './account';
import { alerts } from './alerts';
import { cancellation } from './cancellation';
import { chat } from './chat';
import { checkout } from './checkout';
import { common } from './common';
import { deliveries } from './deliveries';
import { doorHours } from './doorHours';
import { errors, fieldErrors } from './errors';
import { handover } from './handover';
import { help } from './help';
import { invitations } from './invitations';
import { invoices } from './invoices';
import { legal } from './legal';
import { notifications } from './notifications';
import { offers } from './offers';
import { onTheWay } from './onTheWay';
import { parcelDetail } from './parcelDetail';
import { posting } from './posting';
import { reviews } from './reviews';
import { savedAddresses } from './savedAddresses';
import { schedule } from './schedule';
import { search } from './search';
import { shipment } from './shipment';
import { shipments } from './shipments';
import { signIn } from './signIn';
import { statements } from './statements';
import { support } from './support';
import { tracking } from './tracking';
import { trips } from './trips';
import { wallet } from './wallet';

export const en = {
  account,
  alerts,
  cancellation,
  chat,
  checkout,
  common,
  deliveries,
  doorHours,
  errors,
  fieldErrors,
  handover,
  invitations,
  help,
  invoices,
  legal,
  notifications,
  offers,
  onTheWay,
  parcelDetail,
  posting,
  reviews,
  savedAddresses,
  schedule,
  search,
  shipment,
  shipments,
  signIn,
  statements,
  support,
  tracking,
  trips,
  wallet,
};
