import escapeHtml from 'escape-html';

import type { SavedMealPlan } from '@shared/meals/mealPlan';
import type { ShoppingAisle } from '@shared/meals/shoppingList';

import { t } from '../i18n';
import {
  aislesOf,
  dayKcal,
  macrosText,
  mealFacts,
  requestText,
  type PlanDay,
  type PlanMeal,
} from '../mealText';
import { linesOf, printedDocument, type Block, type Chapter } from './pages';

// Widths of the text, as shares of the page.
const FULL = 88;
const HALF = 42;
const FIGURE = 8;
const ITEMS_A_BLOCK = 30;

function joined(blocks: readonly Block[], open = '', close = ''): Block {
  return {
    html: open + blocks.map(({ html }) => html).join('') + close,
    lines: blocks.reduce((sum, { lines }) => sum + lines, 0),
  };
}

function paragraph(text: string): Block {
  return { html: `<p>${escapeHtml(text)}</p>`, lines: linesOf(text, FULL) };
}

function heading(text: string): Block {
  return { html: `<h2>${escapeHtml(text)}</h2>`, lines: 1 + linesOf(text, FULL * 0.75) };
}

/** A line of a column: a name with its amount in grey, and a figure at the right edge. */
function row(name: string, amount: string, figure = ''): Block {
  return {
    html: `<div class="row"><p>${escapeHtml(name)} <span class="muted">${escapeHtml(amount)}</span></p>
      <p class="figure muted">${figure}</p></div>`,
    lines: linesOf(`${name} ${amount}`, figure ? HALF - FIGURE : HALF),
  };
}

function columns(left: Block, right: Block): Block {
  return {
    html: `<div class="columns"><div>${left.html}</div><div>${right.html}</div></div>`,
    lines: Math.max(left.lines, right.lines),
  };
}

function mealBlock(meal: PlanMeal): Block {
  const facts = [mealFacts(meal), meal.macros && macrosText(meal.macros)]
    .filter(Boolean)
    .join(' · ');
  const items = meal.items.map(({ food, portion, kcal }) =>
    row(food, portion, t('meal.kcal', { kcal })),
  );
  const steps = (meal.method ?? []).map((step) => ({
    html: `<li>${escapeHtml(step)}</li>`,
    lines: linesOf(step, HALF - 3),
  }));
  return joined([
    heading(meal.name),
    { html: `<p class="accent">${escapeHtml(facts)}</p>`, lines: 0.25 + linesOf(facts, FULL) },
    columns(joined(items), joined(steps, '<ol>', '</ol>')),
  ]);
}

function dayChapter(menu: PlanDay): Chapter {
  const totals = [t('meal.kcal', { kcal: dayKcal(menu) }), menu.macros && macrosText(menu.macros)];
  return {
    title: t('pdf.day', { day: menu.day }),
    subtitle: totals.filter(Boolean).join(' · '),
    blocks: menu.meals.map(mealBlock),
  };
}

function overview(plan: SavedMealPlan): Chapter {
  const notes = (['notUnderstood', 'understood', 'cautions'] as const).flatMap((name) => {
    const [first, ...rest] = (plan[name] ?? []).map((line) => paragraph(`• ${line}`));
    return first ? [joined([heading(t(`plan.${name}`)), first]), ...rest] : [];
  });
  const week = plan.days.map((menu) =>
    joined([
      heading(t('meal.dayTotal', { day: menu.day, kcal: dayKcal(menu) })),
      paragraph(menu.meals.map(({ name }) => name).join(' · ')),
    ]),
  );
  return {
    title: t('pdf.title'),
    subtitle: t('meals.planTitle', { kcal: plan.calories }),
    blocks: [joined([heading(t('pdf.madeFor')), paragraph(requestText(plan))]), ...notes, ...week],
  };
}

function aisleBlocks({ aisle, items }: ShoppingAisle): Block[] {
  return Array.from({ length: Math.ceil(items.length / ITEMS_A_BLOCK) }, (_, part) => {
    const rows = items
      .slice(part * ITEMS_A_BLOCK, (part + 1) * ITEMS_A_BLOCK)
      .map(({ food, amount }) => row(`○ ${food}`, amount));
    const half = Math.ceil(rows.length / 2);
    return joined([heading(aisle), columns(joined(rows.slice(0, half)), joined(rows.slice(half)))]);
  });
}

/** The week at a glance, each day's recipes and the shopping list, as HTML to print. */
export function mealPlanDocument(plan: SavedMealPlan): string {
  return printedDocument(t('pdf.title'), [
    overview(plan),
    ...plan.days.map(dayChapter),
    {
      title: t('shopping.title'),
      subtitle: t('pdf.wholeWeek'),
      blocks: aislesOf(plan).flatMap(aisleBlocks),
    },
  ]);
}
