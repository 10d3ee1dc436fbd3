import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useAllows, useRuntime } from '../../hooks/use-app';
import { loadAd } from '../../services/ads';
import { ErrorBoundary } from '../ErrorBoundary';

export function AdBanner(): ReactNode {
  return !useAllows('noAds') && <LoadedAd />;
}

/** Takes up no space until there is an ad to draw. */
function LoadedAd(): ReactNode {
  const app = useRuntime();
  const [Ad, setAd] = useState<ComponentType | null>(null);
  useEffect(() => void loadAd(app).then((loaded) => setAd(() => loaded)), [app]);
  return <ErrorBoundary fallback={() => null}>{Ad && <Ad />}</ErrorBoundary>;
}
