import { account } from './en/account';
import { cart } from './en/cart';
import { catalogue } from './en/catalogue';
import { common } from './en/common';
import { labFeed } from './en/lab-feed';
import { offices } from './en/offices';
import { operator } from './en/operator';
import { orders } from './en/orders';
import { results } from './en/results';
import { account as accountRu } from './ru/account';
import { cart as cartRu } from './ru/cart';
import { catalogue as catalogueRu } from './ru/catalogue';
import { common as commonRu } from './ru/common';
import { labFeed as labFeedRu } from './ru/lab-feed';
import { offices as officesRu } from './ru/offices';
import { operator as operatorRu } from './ru/operator';
import { orders as ordersRu } from './ru/orders';
import { results as resultsRu } from './ru/results';

export const resources = {
  en: { common, account, cart, catalogue, labFeed, offices, operator, orders, results },
  ru: {
    common: commonRu,
    account: accountRu,
    cart: cartRu,
    catalogue: catalogueRu,
    labFeed: labFeedRu,
    offices: officesRu,
    operator: operatorRu,
    orders: ordersRu,
    results: resultsRu,
  },
};
