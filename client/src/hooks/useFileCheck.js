import { useEffect, useState } from 'react';

import { usePackDownload } from './usePackDownload';
import { useServices } from './useServices';

/** Verifies the files of `tour`. `status` is 'checking', 'complete' or 'damaged'. */
export function useFileCheck({ siteId, lang }) {
  const { downloads } = useServices();
  const download = usePackDownload({ siteId, lang });
  const [isChecking, setIsChecking] = useState(true);

  useEffect(() => {
    downloads.verifyPack(siteId, lang).then(() => setIsChecking(false));
  }, [downloads, siteId, lang]);

  if (isChecking) return { status: 'checking', download };
  return { status: download.isDamaged ? 'damaged' : 'complete', download };
}
