import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePackDownload } from '../../hooks/usePackDownload';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { sitePropType } from '../common/propTypes';
import { SitePhoto } from '../sites/SitePhoto';
import { DeleteConfirmationSheet } from './DeleteConfirmationSheet';
import { DownloadStateChip } from './DownloadStateChip';
import { PackMaintenanceButton } from './PackMaintenanceButton';
import { TransferStatus } from './TransferStatus';

/** One installed or transferring pack. `site` is absent when nothing on the phone describes it. */
export function PackCard({ siteId, lang, site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = useServices();
  const download = usePackDownload({ siteId, lang, cataloguePack: site?.packs[lang] });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const siteName = site?.name ?? siteId;
  const languageName = t(`languageNames.${lang}`);
  const packName = `${siteName} (${languageName})`;
  return (
    <Card>
      <FontScaleLimit>
        <View style={styles.row}>
          <AppPressable
            style={[styles.row, styles.flexible]}
            onPress={() => navigation.navigate('SiteDetail', { siteId })}
          >
            <SitePhoto uri={site?.coverUri} style={styles.thumbnail} />
            <View style={styles.flexible}>
              <AppText variant="title">{siteName}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {languageName}
              </AppText>
            </View>
          </AppPressable>
          {!download.transfer && (
            <IconButton
              icon="trash-outline"
              variant="tinted"
              label={t('downloads.deletePack', { name: packName })}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </View>
        {download.transfer ? (
          <TransferStatus transfer={download.transfer} />
        ) : (
          <DownloadStateChip download={download} />
        )}
      </FontScaleLimit>
      <PackMaintenanceButton download={download} />
      {isConfirmingDelete && (
        <DeleteConfirmationSheet
          name={packName}
          sizeBytes={download.sizeBytes}
          onConfirm={() => downloads.deletePack(siteId, lang)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Card>
  );
}

PackCard.propTypes = {
  siteId: PropTypes.string.isRequired,
  lang: PropTypes.string.isRequired,
  site: sitePropType,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  thumbnail: { width: 60, height: 60, borderRadius: radii.button },
});
