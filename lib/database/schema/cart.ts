import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const cartItems = sqliteTable('cart_items', {
  photoId: text().primaryKey(),
  eventId: text().notNull(),
  /** The price that the user saw when adding the photo. The server's quote decides what is paid. */
  priceCents: integer().notNull(),
  currency: text().notNull(),
});

export type CartItem = typeof cartItems.$inferSelect;
