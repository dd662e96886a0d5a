import { BillingError, type BillingFailure } from './Billing';

export function getErrorCode(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code);
}

/** Returns a rejection handler that throws the failure for the error's `code`, or `refused`. */
export function translateNativeError(
  failuresByCode: Record<string, BillingFailure>,
): (error: unknown) => never {
  return (error) => {
    throw new BillingError(failuresByCode[getErrorCode(error)] ?? 'refused', { cause: error });
  };
}
