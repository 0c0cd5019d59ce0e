import type { Dependencies } from '../../src/infrastructure/dependencies';
import { findOrCreateAccount } from '../../src/modules/auth/accounts';
import type { SampleShop } from '../sample-shop';
import { SEED_ACCOUNTS } from './accounts';

export async function seedDatabase(dependencies: Dependencies, _shop: SampleShop): Promise<void> {
  for (const account of Object.values(SEED_ACCOUNTS)) {
    await findOrCreateAccount(dependencies, account);
  }
}
