import ArrowDownIcon from 'react-native-heroicons/outline/ArrowDownIcon';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import BuildingLibraryIcon from 'react-native-heroicons/outline/BuildingLibraryIcon';
import BuildingOffice2Icon from 'react-native-heroicons/outline/BuildingOffice2Icon';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import CloudIcon from 'react-native-heroicons/outline/CloudIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/DevicePhoneMobileIcon';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import HandRaisedIcon from 'react-native-heroicons/outline/HandRaisedIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import LifebuoyIcon from 'react-native-heroicons/outline/LifebuoyIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import PhoneArrowUpRightIcon from 'react-native-heroicons/outline/PhoneArrowUpRightIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/QuestionMarkCircleIcon';
import ServerIcon from 'react-native-heroicons/outline/ServerIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import BookmarkSolidIcon from 'react-native-heroicons/solid/BookmarkIcon';
import PhoneSolidIcon from 'react-native-heroicons/solid/PhoneIcon';

export const ICONS = {
  arrowDown: ArrowDownIcon,
  arrowForward: ArrowRightIcon,
  back: ChevronLeftIcon,
  bolt: BoltIcon,
  bookmark: BookmarkIcon,
  bookmarkFilled: BookmarkSolidIcon,
  building: BuildingOffice2Icon,
  callAhead: PhoneArrowUpRightIcon,
  chat: ChatBubbleLeftRightIcon,
  check: CheckCircleIcon,
  clear: XCircleIcon,
  clock: ClockIcon,
  close: XMarkIcon,
  cloud: CloudIcon,
  collapse: ChevronUpIcon,
  copy: DocumentDuplicateIcon,
  devicePhone: DevicePhoneMobileIcon,
  edit: PencilSquareIcon,
  error: ExclamationCircleIcon,
  expand: ChevronDownIcon,
  externalLink: ArrowTopRightOnSquareIcon,
  forward: ChevronRightIcon,
  globe: GlobeAltIcon,
  government: BuildingLibraryIcon,
  hand: HandRaisedIcon,
  heart: HeartIcon,
  home: HomeIcon,
  info: InformationCircleIcon,
  language: LanguageIcon,
  lifebuoy: LifebuoyIcon,
  list: ListBulletIcon,
  lock: LockClosedIcon,
  map: MapIcon,
  mapPin: MapPinIcon,
  offline: SignalSlashIcon,
  payment: CreditCardIcon,
  phone: PhoneSolidIcon,
  phoneOutline: PhoneIcon,
  question: QuestionMarkCircleIcon,
  retry: ArrowPathIcon,
  search: MagnifyingGlassIcon,
  server: ServerIcon,
  share: ShareIcon,
  text: ChatBubbleOvalLeftIcon,
  tick: CheckIcon,
  trash: TrashIcon,
  users: UsersIcon,
  warning: ExclamationTriangleIcon,
};

export type IconName = keyof typeof ICONS;

/** Icons that are mirrored in right-to-left layouts. */
export const DIRECTIONAL_ICONS: IconName[] = ['arrowForward', 'back', 'forward', 'list'];
