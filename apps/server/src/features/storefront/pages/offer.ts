import { html } from 'hono/html';
import { enrolPath } from '../addresses.ts';
import type { Html } from './layout.ts';
import { priceLabel, seatsLabel, unavailable, type Offered } from './words.ts';

const FEW_SEATS = 5;

export function seatsBadge(course: Offered): Html | null {
  const label = seatsLabel(course);
  if (!label) return null;
  const isScarce = course.availability !== 'open' || Number(course.seatsLeft) <= FEW_SEATS;
  return html`<span class="badge ${isScarce ? 'warning' : 'good'}">${label}</span>`;
}

/** The price and the way in. On a phone it stays at the foot of the screen. */
export function offerBar(course: Offered): Html {
  const price = html`<b class="price">${priceLabel(course)}</b>`;
  if (course.availability !== 'open') {
    return html`<div class="offer">
      <p>${price}</p>
      <span class="button off">${unavailable[course.availability]}</span>
    </div>`;
  }
  return html`<div class="offer">
    <p>${price} ${seatsBadge(course)}</p>
    <a class="button" href="${enrolPath(course)}" rel="nofollow"
      >${course.priceMinor === 0 ? 'Enrol' : 'Buy'}</a
    >
  </div>`;
}
