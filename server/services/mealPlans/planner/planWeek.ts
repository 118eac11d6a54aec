import { DAYS_IN_PLAN, type MenuDay } from '@shared/meals/mealPlan';
import { planDay, type DayOrder } from './planDay';

export function planWeek(order: Omit<DayOrder, 'day' | 'otherDays'>): MenuDay[] | null {
  const days: MenuDay[] = [];
  for (let day = 1; day <= DAYS_IN_PLAN; day += 1) {
    const planned = planDay({ ...order, day, otherDays: days });
    if (!planned) return null;
    days.push(planned);
  }
  return days;
}
