import PropTypes from 'prop-types';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSites } from '../../hooks/useSites';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTour } from '../../hooks/useTour';
import { useTranslation } from '../../hooks/useTranslation';
import { LinkRow, RowGroup } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

function OptionalChoiceRow({ icon, title, options, selectedValue, onSelect }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emptyOption = { value: null, label: t('feedback.noSelection') };
  const selectedOption = options.find(({ value }) => value === selectedValue) ?? emptyOption;
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        subtitle={selectedOption.label}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={[emptyOption, ...options]}
          selectedValue={selectedOption.value}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

OptionalChoiceRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  selectedValue: PropTypes.string,
  onSelect: PropTypes.func.isRequired,
};

/** The optional site of the feedback and, when its pack is installed, the optional station. */
export function SubjectFields() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const sites = useSites();
  const draft = useFeedbackStore(({ siteId, stationId }) => ({ siteId, stationId }));
  const tour = useTour(draft.siteId);

  function selectSite(siteId) {
    if (siteId !== draft.siteId) feedback.updateDraft({ siteId, stationId: null });
  }

  return (
    <RowGroup>
      <OptionalChoiceRow
        icon="map-outline"
        title={t('feedback.site')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={draft.siteId}
        onSelect={selectSite}
      />
      {tour && (
        <OptionalChoiceRow
          icon="location-outline"
          title={t('feedback.station')}
          options={tour.stations.map(({ id, order, title }) => ({
            value: id,
            label: `${order} · ${title}`,
          }))}
          selectedValue={draft.stationId}
          onSelect={(stationId) => feedback.updateDraft({ stationId })}
        />
      )}
    </RowGroup>
  );
}
