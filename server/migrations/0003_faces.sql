CREATE TABLE "face_links" (
	"event_id" uuid NOT NULL,
	"later_face_index" integer NOT NULL,
	"earlier_face_index" integer NOT NULL,
	"similarity" real NOT NULL,
	CONSTRAINT "face_links_event_id_later_face_index_earlier_face_index_pk" PRIMARY KEY("event_id","later_face_index","earlier_face_index")
);
--> statement-breakpoint
CREATE TABLE "faces" (
	"event_id" uuid NOT NULL,
	"face_index" integer NOT NULL,
	"revision" bigserial NOT NULL,
	"photo_id" uuid NOT NULL,
	"model_id" text NOT NULL,
	"embedding" "bytea",
	"bib" text,
	CONSTRAINT "faces_event_id_face_index_pk" PRIMARY KEY("event_id","face_index")
);
--> statement-breakpoint
ALTER TABLE "face_links" ADD CONSTRAINT "face_links_later_face_fk" FOREIGN KEY ("event_id","later_face_index") REFERENCES "public"."faces"("event_id","face_index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "face_links" ADD CONSTRAINT "face_links_earlier_face_fk" FOREIGN KEY ("event_id","earlier_face_index") REFERENCES "public"."faces"("event_id","face_index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faces" ADD CONSTRAINT "faces_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faces" ADD CONSTRAINT "faces_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "face_links_event_id_earlier_face_index_index" ON "face_links" USING btree ("event_id","earlier_face_index");--> statement-breakpoint
CREATE INDEX "faces_event_id_revision_index" ON "faces" USING btree ("event_id","revision");--> statement-breakpoint
CREATE INDEX "faces_event_id_bib_index" ON "faces" USING btree ("event_id","bib") WHERE "faces"."bib" is not null;--> statement-breakpoint
CREATE INDEX "faces_photo_id_index" ON "faces" USING btree ("photo_id");