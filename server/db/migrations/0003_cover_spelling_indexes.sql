DROP INDEX "prominent_names_by_start";--> statement-breakpoint
DROP INDEX "major_names_by_initial";--> statement-breakpoint
DROP INDEX "major_names_by_end";--> statement-breakpoint
CREATE INDEX "prominent_names_by_start" ON "place_names" USING btree (left(name, 3),length(name),"weight","name","place_id","country_code") WHERE is_prominent;--> statement-breakpoint
CREATE INDEX "major_names_by_initial" ON "place_names" USING btree (left(name, 1),length(name),"weight","name","place_id","country_code") WHERE is_major;--> statement-breakpoint
CREATE INDEX "major_names_by_end" ON "place_names" USING btree (right(name, 3),length(name),"weight","name","place_id","country_code") WHERE is_major;