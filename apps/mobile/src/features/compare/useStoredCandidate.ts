import { Q, useStored } from '../../data/database';
import { grades } from '../../data/grades';
import { products } from '../../data/products';
import type { Candidate } from './side';

/** A stored product with its grade, if it has one. Undefined until it has been read. */
export function useStoredCandidate(id: string | undefined): Candidate | null | undefined {
  const found = useStored(['candidate', id], [products, grades], async () => {
    const product = id === undefined ? null : await products.find(id);
    const [stored] = product ? await grades.where(Q.where('productId', product.id)) : [];
    return { id, candidate: product && { id: product.id, product, stored } };
  });
  // The last answer stays while another id is read.
  return found && found.id === id ? found.candidate : undefined;
}
