CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;--> statement-breakpoint
CREATE TABLE "gazetteer_versions" (
	"version" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "place_names_by_trigram";--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "is_major" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "country_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "place_names" ADD COLUMN "phonetic_key" text;--> statement-breakpoint
ALTER TABLE "places" ADD COLUMN "nearest_town" json;--> statement-breakpoint
CREATE INDEX "place_names_by_phonetic_key" ON "place_names" USING btree ("phonetic_key") WHERE phonetic_key IS NOT NULL;--> statement-breakpoint
CREATE INDEX "prominent_names_by_start" ON "place_names" USING btree (left(name, 3),length(name)) WHERE is_prominent;--> statement-breakpoint
CREATE INDEX "major_names_by_prefix" ON "place_names" USING btree ("name" text_pattern_ops) WHERE is_major;--> statement-breakpoint
CREATE INDEX "major_names_by_initial" ON "place_names" USING btree (left(name, 1),length(name)) WHERE is_major;--> statement-breakpoint
CREATE INDEX "major_names_by_end" ON "place_names" USING btree (right(name, 3),length(name)) WHERE is_major;