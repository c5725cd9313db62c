import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { RowGroup } from '../common/ListRow';
import { tourPropType } from '../common/propTypes';
import { SourceList } from '../common/SourceList';

/** How one pack was made, in the pack's own words, with its sources. */
export function TourCredits({ tour }) {
  return (
    <>
      <AppText role="heading" variant="bodyStrong" lang={tour.lang}>
        {tour.siteName}
      </AppText>
      <BulletList items={tour.credits} lang={tour.lang} />
      {tour.sources.length > 0 && (
        <RowGroup>
          <SourceList sources={tour.sources} />
        </RowGroup>
      )}
    </>
  );
}

TourCredits.propTypes = { tour: tourPropType.isRequired };
