export { CategoryScreen as default } from '../../../../features/catalogue/category-screen';
