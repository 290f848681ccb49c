/** Raise this when the privacy policy or the terms change in substance; users then agree again. */
export const CONSENT_VERSION = 1;
