import { CORNER, SIZE } from '../../theme.js';
import IconTile from './IconTile.jsx';
import TouchTarget from './TouchTarget.jsx';

export default function IconButton({
  icon,
  label,
  tone = 'plain',
  size = SIZE.target,
  corner = CORNER.pill,
  ...props
}) {
  return (
    <TouchTarget aria-label={label} {...props}>
      <IconTile icon={icon} tone={tone} size={size} corner={corner} />
    </TouchTarget>
  );
}
