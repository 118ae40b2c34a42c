import {useState, type ReactElement} from 'react';
import type {HealthMetric, RingSource} from '../../../common/ringSource';
import {HealthConsentDialog} from '../ShareRing/HealthConsentDialog';

interface ConsentRequest {
  metric: HealthMetric;
  resolve: (hasConsent: boolean) => void;
}

interface HealthConsent {
  consentDialog: ReactElement | undefined;
  /** Resolves to true at once for a manual ring. */
  requireConsent: (source: RingSource) => Promise<boolean>;
}

/** Asks before a health ring is entered in a challenge. */
export function useHealthConsent(): HealthConsent {
  const [request, setRequest] = useState<ConsentRequest>();
  const [isVisible, setIsVisible] = useState(false);

  async function requireConsent(source: RingSource): Promise<boolean> {
    if (source === 'manual') {
      return true;
    }
    setIsVisible(true);
    return new Promise(resolve => setRequest({metric: source, resolve}));
  }

  function resolveRequest(hasConsent: boolean): void {
    setIsVisible(false);
    request?.resolve(hasConsent);
  }

  return {
    requireConsent,
    consentDialog: request && (
      <HealthConsentDialog
        visible={isVisible}
        metric={request.metric}
        audience="everyone in this challenge"
        onConfirm={() => resolveRequest(true)}
        onCancel={() => resolveRequest(false)}
      />
    ),
  };
}
