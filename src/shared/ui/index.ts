export { Badge, type BadgeTone } from './content/Badge';
export { Banner } from './content/Banner';
export { Card, HeroCard } from './content/Card';
export { DayNumber } from './content/DayNumber';
export { HighlightedText, type HighlightRange } from './content/HighlightedText';
export { IconText } from './content/IconText';
export { LabelledValue, StatRow } from './content/LabelledValue';
export { ListGroupItem } from './content/ListGroupItem';
export { Divider, ListGroup, ListRow } from './content/ListRow';
export { ProgressBar } from './content/ProgressBar';
export { SectionTitle } from './content/SectionTitle';
export { TitleBlock } from './content/TitleBlock';
export { ActionTile } from './controls/ActionTile';
export { Button } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip, ChipRow } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export type { Option } from './controls/option';
export { PeriodStepper } from './controls/PeriodStepper';
export { SegmentedControl } from './controls/SegmentedControl';
export { Stepper } from './controls/Stepper';
export { SwitchRow } from './controls/SwitchRow';
export { DateField, TimeField } from './fields/DateTimeFields';
export type { FieldProps } from './fields/FieldFrame';
export { FieldMessage, type FieldStatus } from './fields/FieldMessage';
export { MoneyField, NumberField } from './fields/NumberField';
export { PickerField } from './fields/PickerField';
export { SearchField } from './fields/SearchField';
export { Select } from './fields/Select';
export { TextField, type TextFieldProps } from './fields/TextField';
export { TextInput } from './fields/TextInput';
export { FloatingButton } from './layout/FloatingButton';
export { LargeHeader, StackHeader } from './layout/Header';
export { ListScreen, Screen, type ScreenScrollRef } from './layout/Screen';
export { SwipeArea } from './layout/SwipeArea';
export { TabBar, type TabItem } from './layout/TabBar';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { useConfirm, useConfirmDiscard } from './overlays/confirm';
export { Dialog } from './overlays/Dialog';
export { FullScreenModal } from './overlays/FullScreenModal';
export { Sheet } from './overlays/Sheet';
export { showErrorToast, showToast } from './overlays/toast';
export { useLeaveGuard } from './overlays/useLeaveGuard';
export type { Action } from './primitives/action';
export { Icon, type IconName, IconTile } from './primitives/Icon';
export { Pressable } from './primitives/Pressable';
export { PrivateImage } from './primitives/PrivateImage';
export { Spinner } from './primitives/Spinner';
export { Text, type TextColor } from './primitives/Text';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/FailureStates';
export { Skeleton, SkeletonList } from './states/Skeleton';
export {
  type ColorName,
  FONT_FAMILIES,
  SHADOWS,
  type ThemeColors,
  type ThemePreference,
  useThemeColors,
  useThemeScheme,
} from './theme/theme';
export { type Tone, TONE_BACKGROUNDS, TONE_COLORS } from './theme/tones';
export { UiProvider } from './UiProvider';
