import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { categorySchema, createTextSchema, idSchema } from './primitives';

export const productIdentitySchema = z.object({
  brand: z.string().nullable(),
  model: z.string().nullable(),
  colorway: z.string().nullable(),
  styleCode: z.string().nullable(),
  category: categorySchema,
});
export type ProductIdentity = z.infer<typeof productIdentitySchema>;

export const catalogProductSchema = productIdentitySchema.extend({
  id: idSchema,
  name: z.string(),
  /** Lowercase color words, the dominant color first. */
  colors: z.array(z.string()),
});
export type CatalogProduct = z.infer<typeof catalogProductSchema>;

const catalogFilterSchema = z.object({
  search: createTextSchema(LIMITS.maxSearchLength).optional(),
  category: categorySchema.optional(),
});

const attributeSchema = createTextSchema(LIMITS.maxAttributeLength);

export const productEndpoints = {
  listBrands: defineEndpoint({
    method: 'get',
    path: '/catalog/brands',
    summary: 'List known brands',
    access: 'user',
    query: catalogFilterSchema,
    response: z.object({ brands: z.array(z.string()) }),
  }),
  listModels: defineEndpoint({
    method: 'get',
    path: '/catalog/models',
    summary: "List a brand's known models",
    access: 'user',
    query: catalogFilterSchema.extend({ brand: attributeSchema }),
    response: z.object({ models: z.array(z.string()) }),
  }),
  searchProducts: defineEndpoint({
    method: 'get',
    path: '/catalog/products',
    summary: 'Search known products',
    access: 'user',
    query: catalogFilterSchema.extend({
      brand: attributeSchema.optional(),
      model: attributeSchema.optional(),
      /** Comma-separated color words; products in these colors come first. */
      colors: attributeSchema.optional(),
    }),
    response: z.object({ products: z.array(catalogProductSchema) }),
  }),
};
