CREATE TABLE "account_deletions" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);
