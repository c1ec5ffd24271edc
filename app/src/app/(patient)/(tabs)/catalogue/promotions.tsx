export { PromotionsScreen as default } from '../../../../features/catalogue/promotions-screen';
