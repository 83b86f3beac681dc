import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Code from 'lucide-react-native/icons/code';
import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Film from 'lucide-react-native/icons/film';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Guitar from 'lucide-react-native/icons/guitar';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Presentation from 'lucide-react-native/icons/presentation';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Waves from 'lucide-react-native/icons/waves';
import Wrench from 'lucide-react-native/icons/wrench';

import type { CategoryIconName } from '@/domain/categories/category-appearance';

const CATEGORY_ICONS: Record<string, LucideIcon> = {
  briefcase: Briefcase,
  'book-open': BookOpen,
  moon: Moon,
  dumbbell: Dumbbell,
  heart: Heart,
  music: Music,
  code: Code,
  'pen-tool': PenTool,
  users: Users,
  phone: Phone,
  mail: Mail,
  presentation: Presentation,
  lightbulb: Lightbulb,
  'graduation-cap': GraduationCap,
  languages: Languages,
  'flask-conical': FlaskConical,
  bike: Bike,
  footprints: Footprints,
  mountain: Mountain,
  waves: Waves,
  bed: Bed,
  coffee: Coffee,
  utensils: Utensils,
  'shopping-cart': ShoppingCart,
  house: House,
  wrench: Wrench,
  baby: Baby,
  dog: Dog,
  leaf: Leaf,
  car: Car,
  plane: Plane,
  'train-front': TrainFront,
  'gamepad-2': Gamepad2,
  film: Film,
  camera: Camera,
  palette: Palette,
  guitar: Guitar,
  wallet: Wallet,
  stethoscope: Stethoscope,
  'message-circle': MessageCircle,
} satisfies Record<CategoryIconName, LucideIcon>;

/** A stored category can name an icon that this version lacks. It gets a neutral one. */
export function getCategoryIcon(iconName: string): LucideIcon {
  return (Object.hasOwn(CATEGORY_ICONS, iconName) && CATEGORY_ICONS[iconName]) || Tag;
}
