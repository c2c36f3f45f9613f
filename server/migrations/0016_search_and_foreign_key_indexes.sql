CREATE INDEX "exchange_codes_user_id_index" ON "exchange_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_order_id_index" ON "ledger_entries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_event_id_index" ON "ledger_entries" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_withdrawal_id_index" ON "ledger_entries" USING btree ("withdrawal_id");--> statement-breakpoint
CREATE INDEX "purchases_order_id_index" ON "purchases" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "photos_hidden_by_id_index" ON "photos" USING btree ("hidden_by_id") WHERE "photos"."hidden_by_id" is not null;--> statement-breakpoint
CREATE INDEX "photos_on_sale_index" ON "photos" USING btree ("event_id","photographer_id") WHERE "photos"."status" = 'onSale' and "photos"."hidden_by_id" is null and "photos"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "users_name_trigram_index" ON "users" USING gin ("normalized_name" gin_trgm_ops);