import { z } from 'zod/v3';

import { createMoneySchema } from './schemas';

export const consignmentSaleSchema = z.object({ sale_price: createMoneySchema() });
