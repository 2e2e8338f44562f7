ALTER TABLE "users" ADD COLUMN "byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "byte_count" = (
	SELECT coalesce(sum(octet_length("record_json")), 0) FROM "sync_records" WHERE "user_id" = "users"."id"
);
