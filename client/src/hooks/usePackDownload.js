import { getDownloadState } from '../domain/downloadState';
import { getPackKey } from '../domain/packKey';
import { selectPackLanguage } from '../domain/sites';
import { useDownloadsStore, useLibraryStore } from './useStores';
import { useTranslation } from './useTranslation';

/** Returns the download state of one pack. Transfer progress causes no re-render. */
export function usePackDownload({ siteId, lang, cataloguePack }) {
  const packKey = getPackKey(siteId, lang);
  const installedPack = useDownloadsStore((state) => state.installedPacks[packKey]);
  const transfer = useDownloadsStore((state) => state.transfers[packKey]);
  const isDamaged = useLibraryStore((state) => state.damagedPackKeys.includes(packKey));
  return {
    siteId,
    lang,
    state: getDownloadState({ cataloguePack, installedPack, transfer }),
    sizeBytes: (installedPack ?? cataloguePack)?.sizeBytes ?? transfer?.bytesTotal,
    transfer,
    isDamaged,
    needsRepair: isDamaged && !transfer,
  };
}

/** Returns the download state that represents `site`. Its `lang` is null when no pack applies. */
export function useSiteDownload(site) {
  const { lang: interfaceLang } = useTranslation();
  const lang = useDownloadsStore((state) => selectPackLanguage(state, site, interfaceLang));
  return usePackDownload({ siteId: site.id, lang, cataloguePack: site.packs[lang] });
}
