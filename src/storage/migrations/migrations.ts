import { files } from './1/files';
import { items } from './1/items';
import { letterhead } from './1/letterhead';
import { plans } from './1/plans';
import { projects } from './1/projects';
import { shapes } from './1/shapes';
import { capture } from './2/capture';
import { checklist } from './2/checklist';
import { claims } from './2/claims';
import { itemIndex } from './2/item-index';
import { photos } from './2/photos';
import { projectKind } from './2/project-kind';
import { visits } from './2/visits';

/** The statements that lead to each format version, from 1 on. A released version never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [...files, ...projects, ...plans, ...shapes, ...items, ...letterhead],
  [...photos, ...capture, ...projectKind, ...visits, ...claims, ...checklist, ...itemIndex],
];
