import type { LucideIcon } from "lucide-react-native";
import AppWindow from "lucide-react-native/icons/app-window";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Baby from "lucide-react-native/icons/baby";
import Banknote from "lucide-react-native/icons/banknote";
import Bike from "lucide-react-native/icons/bike";
import BookOpen from "lucide-react-native/icons/book-open";
import Briefcase from "lucide-react-native/icons/briefcase";
import Car from "lucide-react-native/icons/car";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Coffee from "lucide-react-native/icons/coffee";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Fuel from "lucide-react-native/icons/fuel";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Gift from "lucide-react-native/icons/gift";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import Music from "lucide-react-native/icons/music";
import PawPrint from "lucide-react-native/icons/paw-print";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Plane from "lucide-react-native/icons/plane";
import Scissors from "lucide-react-native/icons/scissors";
import Shield from "lucide-react-native/icons/shield";
import Shirt from "lucide-react-native/icons/shirt";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sprout from "lucide-react-native/icons/sprout";
import Tag from "lucide-react-native/icons/tag";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import Wine from "lucide-react-native/icons/wine";
import Wrench from "lucide-react-native/icons/wrench";
import Zap from "lucide-react-native/icons/zap";

/** The icons that a category can have, by their stored name. */
export const CATEGORY_ICONS: Record<string, LucideIcon> = {
  "shopping-basket": ShoppingBasket,
  utensils: Utensils,
  car: Car,
  "shopping-bag": ShoppingBag,
  house: House,
  zap: Zap,
  "heart-pulse": HeartPulse,
  clapperboard: Clapperboard,
  "app-window": AppWindow,
  plane: Plane,
  shield: Shield,
  "graduation-cap": GraduationCap,
  landmark: Landmark,
  banknote: Banknote,
  "arrow-left-right": ArrowLeftRight,
  wallet: Wallet,
  "circle-dashed": CircleDashed,
  tag: Tag,
  coffee: Coffee,
  wine: Wine,
  gift: Gift,
  baby: Baby,
  "paw-print": PawPrint,
  dumbbell: Dumbbell,
  shirt: Shirt,
  scissors: Scissors,
  wrench: Wrench,
  sprout: Sprout,
  "gamepad-2": Gamepad2,
  music: Music,
  "book-open": BookOpen,
  bike: Bike,
  fuel: Fuel,
  smartphone: Smartphone,
  briefcase: Briefcase,
  "piggy-bank": PiggyBank,
  "hand-heart": HandHeart,
};

export function getCategoryIcon(iconName: string | undefined): LucideIcon {
  return CATEGORY_ICONS[iconName ?? ""] ?? CircleDashed;
}
