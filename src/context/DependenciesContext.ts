// Gives every hook and screen the device dependencies that App was handed.

import type { AppDependencies } from '../services/appDependencies';
import { createRequiredContext } from './createRequiredContext';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
