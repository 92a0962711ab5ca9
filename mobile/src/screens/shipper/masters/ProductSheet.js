import { productSchema } from '#domain/schemas/directory.js';
import { MasterSheet } from './MasterSheet';

export const ProductSheet = (props) => (
  <MasterSheet kind="products" schema={productSchema} {...props} />
);
