import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Gauge from 'lucide-react-native/icons/gauge';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Folders from 'lucide-react-native/icons/folders';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Sheet from 'lucide-react-native/icons/sheet';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Square from 'lucide-react-native/icons/square';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Type from 'lucide-react-native/icons/type';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Redo2 from 'lucide-react-native/icons/redo-2';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Archive from 'lucide-react-native/icons/archive';
import Footprints from 'lucide-react-native/icons/footprints';
import Blend from 'lucide-react-native/icons/blend';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Circle from 'lucide-react-native/icons/circle';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Spline from 'lucide-react-native/icons/spline';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ComponentType, ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme, type Colour } from './theme';

// Imported one by one: Metro would bundle all of the package's index.
const ICONS = {
  add: Plus,
  back: ArrowLeft,
  arrow: ArrowUpRight,
  circle: Circle,
  duplicate: Copy,
  erase: Eraser,
  freehand: Spline,
  torch: Flashlight,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  checklist: ClipboardCheck,
  done: CircleCheck,
  pending: CircleDashed,
  meter: Gauge,
  fewer: Minus,
  close: X,
  collapse: ChevronUp,
  delete: Trash,
  draw: PencilRuler,
  edit: Pencil,
  expand: ChevronDown,
  filter: ListFilter,
  fit: Scan,
  flag: Flag,
  inbox: Inbox,
  info: Info,
  list: ListChecks,
  mark: Crosshair,
  more: EllipsisVertical,
  next: ChevronRight,
  photo: ImageIcon,
  photos: Images,
  pin: MapPin,
  place: MapPinPlus,
  plan: MapIcon,
  plans: Layers,
  previous: ChevronLeft,
  preview: Eye,
  projects: Folders,
  report: FileText,
  search: Search,
  selectMany: CopyCheck,
  sort: ArrowDownUp,
  settings: Settings,
  share: Share,
  sign: Signature,
  spreadsheet: Sheet,
  trades: Users,
  layout: LayoutTemplate,
  upload: FileUp,
  warning: TriangleAlert,
  zoomOut: Minus,
  backUp: Archive,
  restore: ArchiveRestore,
  overlay: Blend,
  walk: Footprints,
  wall: BrickWall,
  room: Square,
  door: DoorOpen,
  window: Columns2,
  label: Type,
  select: MousePointer2,
  undo: Undo2,
  redo: Redo2,
  flip: FlipHorizontal2,
  scale: Ruler,
  grid: Grid3x3,
};

export type IconName = keyof typeof ICONS;

type DrawingProps = ViewProps & { color: string; size: number };

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

export function Icon({ name, colour = 'ink', size = 22 }: Props): ReactElement {
  const Drawing: ComponentType<DrawingProps> = ICONS[name];
  return <Drawing aria-hidden color={useTheme()[colour]} size={size} style={{ flexShrink: 0 }} />;
}
