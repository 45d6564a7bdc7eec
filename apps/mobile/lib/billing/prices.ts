import { ProductId } from '@wontak/contracts/billing';
import { products } from '@wontak/rules/products';
import { failureOf } from '../backend/failure';
import type { Services } from '../services';
import { api } from '../store/api';
import type { StoreProduct } from './billing-service';

export const listPrices = ProductId.options.map((id): StoreProduct => ({
  id,
  price: products[id].listPrice,
  currency: 'KRW',
}));

export const { prices: pricesQuery } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    prices: build.query<StoreProduct[], void>({
      async queryFn(_, { extra }) {
        try {
          return { data: (await (extra as Services).billing?.getProducts()) ?? listPrices };
        } catch (error) {
          return { error: failureOf(error) };
        }
      },
    }),
  }),
}).endpoints;
