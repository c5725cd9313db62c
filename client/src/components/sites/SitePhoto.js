import { Photo } from '../common/Photo';

const PLACEHOLDER = require('../../../assets/brand/adaptive-icon.png');

/** A catalogue image. The logo shows in its place while it is neither cached nor reachable. */
export function SitePhoto(photoProps) {
  return <Photo placeholder={PLACEHOLDER} placeholderContentFit="contain" {...photoProps} />;
}
