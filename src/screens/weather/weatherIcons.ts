// The app's own icon for each Environment Canada icon code. The provider's
// images need its consent, so they are not used.

import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Tornado from 'lucide-react-native/icons/tornado';
import Wind from 'lucide-react-native/icons/wind';

const CODES_BY_ICON: [LucideIcon, (number | null)[]][] = [
  [Sun, [0, 1]],
  [Moon, [30, 31]],
  [CloudSun, [2, 3, 4, 5, 22]],
  [CloudMoon, [32, 33, 34, 35]],
  [Cloud, [10]],
  [CloudRain, [6, 11, 12, 13, 28, 36]],
  [CloudHail, [7, 14, 15, 27, 37]],
  [CloudSnow, [8, 16, 17, 18, 25, 26, 38, 40]],
  [CloudLightning, [9, 19, 39, 46, 47]],
  [CloudFog, [20, 21, 23, 24, 44, 45]],
  [Tornado, [41, 42, 48]],
  [Wind, [43]],
];

export function getWeatherIcon(iconCode: number | null): LucideIcon {
  const entry = CODES_BY_ICON.find(([, codes]) => codes.includes(iconCode));
  return entry?.[0] ?? Thermometer;
}
