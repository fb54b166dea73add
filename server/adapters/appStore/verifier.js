import { Refusal } from '../../platform/errors.js';

/** @import { SignedDataVerifier } from '@apple/app-store-server-library' */

/**
 * @typedef {object} Trust
 * @property {Buffer} root the one certificate that signatures must lead back to
 * @property {boolean} checkRevocation ask the chain's OCSP responders
 * @property {string} bundleId
 * @property {number} appAppleId
 */

/**
 * Checks signed data with Apple's library, which is loaded on first use.
 * @param {Trust} trust
 */
export function createVerifier({ root, checkRevocation, bundleId, appAppleId }) {
  /** @type {SignedDataVerifier[] | undefined} */
  let verifiers;

  /**
   * @template Payload
   * @param {(verifier: SignedDataVerifier) => Promise<Payload>} decode
   * @returns {Promise<Payload | null>} null if it is not genuine, or not for this app
   */
  return async function verify(decode) {
    const { Environment, SignedDataVerifier, VerificationException, VerificationStatus } =
      await import('@apple/app-store-server-library');
    // Only these two: the verifiers for Xcode and local testing accept unsigned data.
    verifiers ??= [Environment.PRODUCTION, Environment.SANDBOX].map(
      (environment) =>
        new SignedDataVerifier([root], checkRevocation, environment, bundleId, appAppleId),
    );
    // A sandbox notification has no app id, and so fails in production as another app's would.
    const mayBeSandbox = [
      VerificationStatus.INVALID_ENVIRONMENT,
      VerificationStatus.INVALID_APP_IDENTIFIER,
    ];
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          const cause = new Error("Apple's certificate status service did not answer");
          throw new Refusal('unavailable', {}, { cause });
        }
        if (!mayBeSandbox.includes(error.status)) break;
      }
    }
    return null;
  };
}
