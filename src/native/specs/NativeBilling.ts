import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';
import type { Product, PurchaseResult, RestoreResult, Transaction } from '@/services/billing/billing';

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<Product>;
  buyProduct(productId: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<RestoreResult>;
  getEntitlements(productIds: readonly string[]): Promise<Transaction[]>;
  // Codegen cannot resolve an imported type in an event.
  readonly onTransaction: CodegenTypes.EventEmitter<{ transactionId: string; productId: string; isRevoked: boolean }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HanjulBilling');
