export { DeskOrderScreen as default } from '../../../features/operator/order/desk-order-screen';
