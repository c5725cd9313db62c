import PropTypes from 'prop-types';

import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { sitePropType } from '../common/propTypes';
import { Sheet } from '../common/Sheet';
import { TitleBlock } from '../common/TitleBlock';

export function ComingSoonSheet({ site, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet imageUri={site.coverUri} onClose={onClose}>
      <TitleBlock overline={site.region} title={site.name} />
      <AppText>{site.description}</AppText>
      <Banner
        tone="neutral"
        icon="time-outline"
        title={t('sites.comingSoon')}
        message={t('sites.comingSoonNote')}
      />
    </Sheet>
  );
}

ComingSoonSheet.propTypes = { site: sitePropType.isRequired, onClose: PropTypes.func.isRequired };
