CREATE TABLE "one_time_codes" (
	"address" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_address_purpose_pk" PRIMARY KEY("address","purpose")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"email_proved" boolean DEFAULT false NOT NULL,
	"phone" text,
	"password_hash" text,
	"last_member_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"course_id" uuid,
	"member_ids" uuid[],
	"title" text NOT NULL,
	"body" text NOT NULL,
	"channels" text[] NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"message_id" uuid,
	"reach" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"is_draft" boolean DEFAULT true NOT NULL,
	"is_feedback" boolean DEFAULT false NOT NULL,
	"opens_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"closes_at" timestamp (3) with time zone,
	"time_limit_min" integer,
	"attempts_allowed" integer DEFAULT 1 NOT NULL,
	"pass_pct" integer DEFAULT 0 NOT NULL,
	"late_policy" jsonb,
	"hold_grades" boolean DEFAULT false NOT NULL,
	"keys_released" boolean DEFAULT false NOT NULL,
	"edition" integer DEFAULT 0 NOT NULL,
	"question_count" integer DEFAULT 0 NOT NULL,
	"total_points" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "assessments_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "attachments_assessment_id_asset_id_pk" PRIMARY KEY("assessment_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"edition" integer NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"type" text NOT NULL,
	"prompt" text NOT NULL,
	"options" text[] NOT NULL,
	"correct" integer[] NOT NULL,
	"points" integer NOT NULL,
	"outcome_tag" text,
	"explanation" text,
	"image_asset_id" uuid,
	"rubric" jsonb,
	CONSTRAINT "questions_assessment_id_edition_id_pk" PRIMARY KEY("assessment_id","edition","id")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"filename" text NOT NULL,
	"media_type" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "assets_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"institution_id" uuid PRIMARY KEY NOT NULL,
	"asset_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendance_once" UNIQUE("session_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"template_id" uuid,
	"number" integer NOT NULL,
	"check_key" text NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'valid' NOT NULL,
	"name" text,
	"course_title" text NOT NULL,
	"institution_name" text NOT NULL,
	"title" text NOT NULL,
	"body_text" text NOT NULL,
	"background_asset_id" uuid,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"issued_on" date NOT NULL,
	"issued_by" uuid NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"revoked_by" uuid,
	CONSTRAINT "certificates_check_key" UNIQUE("check_key"),
	CONSTRAINT "certificates_serial" UNIQUE("institution_id","number")
);
--> statement-breakpoint
CREATE TABLE "certificate_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body_text" text NOT NULL,
	"background_asset_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "certificate_templates_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"participant_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"awaits_reply" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_trainers" (
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "course_trainers_course_id_member_id_pk" PRIMARY KEY("course_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"series_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"outcomes" text[] DEFAULT '{}' NOT NULL,
	"cover_asset_id" uuid,
	"mode" text DEFAULT 'online' NOT NULL,
	"price_minor" integer DEFAULT 0 NOT NULL,
	"currency" text NOT NULL,
	"capacity" integer,
	"sales_close_at" timestamp (3) with time zone,
	"status" text DEFAULT 'draft' NOT NULL,
	"min_attendance_pct" integer DEFAULT 0 NOT NULL,
	"min_score_pct" integer DEFAULT 0 NOT NULL,
	"exam_ids" uuid[],
	"certificate_template_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "courses_tenant" UNIQUE("institution_id","id"),
	CONSTRAINT "courses_price" CHECK ("courses"."price_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "enrollment_history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"status" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"hold_expires_at" timestamp (3) with time zone,
	"paid_without_seat" boolean DEFAULT false NOT NULL,
	"transfer_reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollments_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"provider_ref" text NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"is_test" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"method" text DEFAULT 'card' NOT NULL,
	"recorded_by" uuid,
	"receipt_number" integer,
	"refunded_at" timestamp (3) with time zone,
	"refunded_by" uuid,
	"refund_reason" text,
	CONSTRAINT "payments_enrollment" UNIQUE("enrollment_id"),
	CONSTRAINT "payments_provider_ref" UNIQUE("provider_ref"),
	CONSTRAINT "payments_receipt" UNIQUE("institution_id","receipt_number")
);
--> statement-breakpoint
CREATE TABLE "receipt_counters" (
	"institution_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"extended_to" timestamp (3) with time zone,
	"redo_by" timestamp (3) with time zone,
	"extra_attempts" integer DEFAULT 0 NOT NULL,
	"excused" boolean DEFAULT false NOT NULL,
	CONSTRAINT "allowances_assessment_id_member_id_pk" PRIMARY KEY("assessment_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "grade_history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"submission_id" uuid,
	"question_id" uuid,
	"event" text NOT NULL,
	"before" double precision,
	"after" double precision,
	"actor_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"institution_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "saved_comments_once" UNIQUE("member_id","body")
);
--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"primary_color" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"country" text,
	"sms_sender" text NOT NULL,
	"test_cards" boolean DEFAULT false NOT NULL,
	"payment_instructions" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rubrics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"criteria" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"institution_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"present_seconds" integer NOT NULL,
	"since" bigint,
	"until" bigint NOT NULL,
	"focused_seconds" integer NOT NULL,
	"focused_parts" jsonb NOT NULL,
	"visits" jsonb NOT NULL,
	CONSTRAINT "presences_session_id_member_id_pk" PRIMARY KEY("session_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"asset_id" uuid,
	"url" text,
	"body" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"is_join_code" boolean DEFAULT false NOT NULL,
	"member_id" uuid,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"group" text,
	"listed_email" text,
	"listed_phone" text,
	"invited_at" timestamp (3) with time zone,
	"notify_email" boolean DEFAULT true NOT NULL,
	"notify_sms" boolean DEFAULT true NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "members_tenant" UNIQUE("institution_id","id"),
	CONSTRAINT "members_user" UNIQUE("user_id","institution_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"key" text,
	"state" text NOT NULL,
	"failure" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "deliveries_one_each" UNIQUE("message_id","member_id","channel")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text,
	"author_id" uuid,
	CONSTRAINT "messages_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "sending_days" (
	"institution_id" uuid NOT NULL,
	"day" date NOT NULL,
	"purpose" text NOT NULL,
	"asked" integer NOT NULL,
	CONSTRAINT "sending_days_institution_id_day_purpose_pk" PRIMARY KEY("institution_id","day","purpose")
);
--> statement-breakpoint
CREATE TABLE "notice_settings" (
	"institution_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"is_on" boolean NOT NULL,
	"by_sms" boolean NOT NULL,
	CONSTRAINT "notice_settings_institution_id_kind_pk" PRIMARY KEY("institution_id","kind")
);
--> statement-breakpoint
CREATE TABLE "item_progress" (
	"institution_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"first_opened_at" timestamp (3) with time zone NOT NULL,
	"last_opened_at" timestamp (3) with time zone NOT NULL,
	"done_at" timestamp (3) with time zone,
	"source" text,
	"played" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"watched_pct" double precision,
	"position_sec" double precision DEFAULT 0 NOT NULL,
	"position_at" timestamp (3) with time zone,
	CONSTRAINT "item_progress_item_id_member_id_pk" PRIMARY KEY("item_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text,
	"starts_at" timestamp (3) with time zone,
	"duration_min" integer DEFAULT 60 NOT NULL,
	"location" text,
	"room_name" text,
	"notes" text,
	"meeting_url" text,
	"recording_asset_id" uuid,
	"video_url" text,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"cancel_reason" text,
	CONSTRAINT "sessions_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "storefronts" (
	"institution_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answer_files" (
	"institution_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"asset_id" uuid NOT NULL,
	CONSTRAINT "answer_files_submission_id_asset_id_pk" PRIMARY KEY("submission_id","asset_id")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"institution_id" uuid NOT NULL,
	"submission_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"value" jsonb,
	"seq" bigint DEFAULT -1 NOT NULL,
	"late_value" jsonb,
	"late_seq" bigint,
	"manual_points" double precision,
	"points" double precision,
	"rubric_picks" integer[],
	"feedback" text,
	"feedback_asset_id" uuid,
	"grade_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "answers_submission_id_question_id_pk" PRIMARY KEY("submission_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"edition" integer NOT NULL,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"abandoned" boolean DEFAULT false NOT NULL,
	"late_seconds" integer DEFAULT 0 NOT NULL,
	"late_policy" jsonb,
	"penalty_waived" boolean DEFAULT false NOT NULL,
	"total_points" integer NOT NULL,
	"auto_score" double precision,
	"manual_score" double precision,
	"penalty" double precision,
	"score_pct" double precision,
	"graded_at" timestamp (3) with time zone,
	"released_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"return_note" text,
	"focused_seconds" integer,
	CONSTRAINT "submissions_tenant" UNIQUE("institution_id","id"),
	CONSTRAINT "submissions_attempt" UNIQUE("assessment_id","member_id","attempt")
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" double precision NOT NULL,
	"release_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sections_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "syllabus_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"section_id" uuid,
	"session_id" uuid,
	"position" double precision NOT NULL,
	"free_preview" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deleted_with" uuid,
	CONSTRAINT "syllabus_items_tenant" UNIQUE("institution_id","id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_gateway_payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"client_secret" text NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	CONSTRAINT "local_gateway_payments_enrollment" UNIQUE("enrollment_id")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_fk" FOREIGN KEY ("institution_id","author_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_message_id_fk" FOREIGN KEY ("institution_id","message_id") REFERENCES "public"."messages"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_id_fk" FOREIGN KEY ("institution_id","id") REFERENCES "public"."syllabus_items"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_asset_id_fk" FOREIGN KEY ("institution_id","asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_image_asset_id_fk" FOREIGN KEY ("institution_id","image_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_uploader_id_fk" FOREIGN KEY ("institution_id","uploader_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_asset_id_fk" FOREIGN KEY ("institution_id","asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_session_id_fk" FOREIGN KEY ("institution_id","session_id") REFERENCES "public"."sessions"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_enrollment_id_fk" FOREIGN KEY ("institution_id","enrollment_id") REFERENCES "public"."enrollments"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_template_id_fk" FOREIGN KEY ("institution_id","template_id") REFERENCES "public"."certificate_templates"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_background_asset_id_fk" FOREIGN KEY ("institution_id","background_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_issued_by_fk" FOREIGN KEY ("institution_id","issued_by") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_revoked_by_fk" FOREIGN KEY ("institution_id","revoked_by") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificate_templates" ADD CONSTRAINT "certificate_templates_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificate_templates" ADD CONSTRAINT "certificate_templates_background_asset_id_fk" FOREIGN KEY ("institution_id","background_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_participant_id_fk" FOREIGN KEY ("institution_id","participant_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_submission_id_fk" FOREIGN KEY ("institution_id","submission_id") REFERENCES "public"."submissions"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_fk" FOREIGN KEY ("institution_id","author_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_trainers" ADD CONSTRAINT "course_trainers_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_trainers" ADD CONSTRAINT "course_trainers_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_cover_asset_id_fk" FOREIGN KEY ("institution_id","cover_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_certificate_template_id_fk" FOREIGN KEY ("institution_id","certificate_template_id") REFERENCES "public"."certificate_templates"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollment_history" ADD CONSTRAINT "enrollment_history_enrollment_id_fk" FOREIGN KEY ("institution_id","enrollment_id") REFERENCES "public"."enrollments"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollment_history" ADD CONSTRAINT "enrollment_history_actor_id_fk" FOREIGN KEY ("institution_id","actor_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_enrollment_id_fk" FOREIGN KEY ("institution_id","enrollment_id") REFERENCES "public"."enrollments"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recorded_by_fk" FOREIGN KEY ("institution_id","recorded_by") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_refunded_by_fk" FOREIGN KEY ("institution_id","refunded_by") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_counters" ADD CONSTRAINT "receipt_counters_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_history" ADD CONSTRAINT "grade_history_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_history" ADD CONSTRAINT "grade_history_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_history" ADD CONSTRAINT "grade_history_submission_id_fk" FOREIGN KEY ("institution_id","submission_id") REFERENCES "public"."submissions"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_history" ADD CONSTRAINT "grade_history_actor_id_fk" FOREIGN KEY ("institution_id","actor_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_comments" ADD CONSTRAINT "saved_comments_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rubrics" ADD CONSTRAINT "rubrics_author_id_fk" FOREIGN KEY ("institution_id","author_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_session_id_fk" FOREIGN KEY ("institution_id","session_id") REFERENCES "public"."sessions"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_id_fk" FOREIGN KEY ("institution_id","id") REFERENCES "public"."syllabus_items"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_asset_id_fk" FOREIGN KEY ("institution_id","asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_fk" FOREIGN KEY ("institution_id","created_by") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_fk" FOREIGN KEY ("institution_id","author_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_message_id_fk" FOREIGN KEY ("institution_id","message_id") REFERENCES "public"."messages"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_fk" FOREIGN KEY ("institution_id","author_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sending_days" ADD CONSTRAINT "sending_days_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_settings" ADD CONSTRAINT "notice_settings_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_progress" ADD CONSTRAINT "item_progress_item_id_fk" FOREIGN KEY ("institution_id","item_id") REFERENCES "public"."syllabus_items"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_progress" ADD CONSTRAINT "item_progress_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_id_fk" FOREIGN KEY ("institution_id","id") REFERENCES "public"."syllabus_items"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_recording_asset_id_fk" FOREIGN KEY ("institution_id","recording_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storefronts" ADD CONSTRAINT "storefronts_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_files" ADD CONSTRAINT "answer_files_submission_id_fk" FOREIGN KEY ("institution_id","submission_id") REFERENCES "public"."submissions"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_files" ADD CONSTRAINT "answer_files_asset_id_fk" FOREIGN KEY ("institution_id","asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_submission_id_fk" FOREIGN KEY ("institution_id","submission_id") REFERENCES "public"."submissions"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_feedback_asset_id_fk" FOREIGN KEY ("institution_id","feedback_asset_id") REFERENCES "public"."assets"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_assessment_id_fk" FOREIGN KEY ("institution_id","assessment_id") REFERENCES "public"."assessments"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_member_id_fk" FOREIGN KEY ("institution_id","member_id") REFERENCES "public"."members"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabus_items" ADD CONSTRAINT "syllabus_items_course_id_fk" FOREIGN KEY ("institution_id","course_id") REFERENCES "public"."courses"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabus_items" ADD CONSTRAINT "syllabus_items_section_id_fk" FOREIGN KEY ("institution_id","section_id") REFERENCES "public"."sections"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "syllabus_items" ADD CONSTRAINT "syllabus_items_session_id_fk" FOREIGN KEY ("institution_id","session_id") REFERENCES "public"."syllabus_items"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "announcements_by_time" ON "announcements" USING btree ("institution_id","send_at","id");--> statement-breakpoint
CREATE INDEX "announcements_due" ON "announcements" USING btree ("send_at") WHERE "announcements"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "assessments_course" ON "assessments" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "attachments_asset" ON "attachments" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "questions_image" ON "questions" USING btree ("image_asset_id");--> statement-breakpoint
CREATE INDEX "assets_uploader" ON "assets" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "attendance_member" ON "attendance" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "certificates_one_valid" ON "certificates" USING btree ("enrollment_id") WHERE "certificates"."status" = 'valid';--> statement-breakpoint
CREATE INDEX "certificates_course" ON "certificates" USING btree ("course_id","number");--> statement-breakpoint
CREATE INDEX "certificates_member" ON "certificates" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "certificates_background" ON "certificates" USING btree ("background_asset_id");--> statement-breakpoint
CREATE INDEX "certificate_templates_background" ON "certificate_templates" USING btree ("background_asset_id");--> statement-breakpoint
CREATE INDEX "comments_thread" ON "comments" USING btree ("assessment_id","participant_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "comments_unanswered" ON "comments" USING btree ("institution_id","assessment_id","participant_id") WHERE "comments"."awaits_reply";--> statement-breakpoint
CREATE INDEX "course_trainers_member" ON "course_trainers" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "courses_newest" ON "courses" USING btree ("institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "courses_cover" ON "courses" USING btree ("cover_asset_id");--> statement-breakpoint
CREATE INDEX "courses_series" ON "courses" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "enrollment_history_enrollment" ON "enrollment_history" USING btree ("enrollment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "enrollments_one_seat" ON "enrollments" USING btree ("course_id","member_id") WHERE "enrollments"."status" in ('pending_payment', 'active', 'completed');--> statement-breakpoint
CREATE INDEX "enrollments_seats" ON "enrollments" USING btree ("course_id","status","hold_expires_at");--> statement-breakpoint
CREATE INDEX "enrollments_member" ON "enrollments" USING btree ("member_id","course_id");--> statement-breakpoint
CREATE INDEX "enrollments_holds" ON "enrollments" USING btree ("hold_expires_at") WHERE "enrollments"."status" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "enrollments_paid_without_seat" ON "enrollments" USING btree ("institution_id") WHERE "enrollments"."paid_without_seat";--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("created_at") WHERE "payments"."status" in ('pending', 'failed');--> statement-breakpoint
CREATE INDEX "allowances_member" ON "allowances" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "grade_history_work" ON "grade_history" USING btree ("assessment_id","member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rubrics_title" ON "rubrics" USING btree ("institution_id",lower("title"));--> statement-breakpoint
CREATE INDEX "presences_member" ON "presences" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "materials_asset" ON "materials" USING btree ("asset_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_join_code" ON "invites" USING btree ("institution_id") WHERE "invites"."is_join_code";--> statement-breakpoint
CREATE INDEX "invites_by_expiry" ON "invites" USING btree ("institution_id","expires_at","id");--> statement-breakpoint
CREATE INDEX "members_unclaimed_email" ON "members" USING btree ("email") WHERE "members"."user_id" is null;--> statement-breakpoint
CREATE INDEX "members_unclaimed_phone" ON "members" USING btree ("phone") WHERE "members"."user_id" is null;--> statement-breakpoint
CREATE INDEX "members_by_name" ON "members" USING btree ("institution_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "notes_member" ON "notes" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_once" ON "deliveries" USING btree ("key","member_id","channel") WHERE "deliveries"."key" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_due" ON "deliveries" USING btree ("channel","due_at") WHERE "deliveries"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_member" ON "deliveries" USING btree ("member_id","channel","created_at","id");--> statement-breakpoint
CREATE INDEX "item_progress_member" ON "item_progress" USING btree ("member_id","last_opened_at");--> statement-breakpoint
CREATE INDEX "sessions_recording" ON "sessions" USING btree ("recording_asset_id");--> statement-breakpoint
CREATE INDEX "sessions_course" ON "sessions" USING btree ("course_id","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_by_start" ON "sessions" USING btree ("institution_id","starts_at");--> statement-breakpoint
CREATE INDEX "answer_files_asset" ON "answer_files" USING btree ("asset_id");--> statement-breakpoint
CREATE INDEX "answers_feedback_file" ON "answers" USING btree ("feedback_asset_id") WHERE "answers"."feedback_asset_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_one_draft" ON "submissions" USING btree ("assessment_id","member_id") WHERE "submissions"."status" = 'in_progress';--> statement-breakpoint
CREATE INDEX "submissions_member" ON "submissions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "submissions_running" ON "submissions" USING btree ("assessment_id") WHERE "submissions"."status" = 'in_progress';--> statement-breakpoint
CREATE INDEX "submissions_unreleased" ON "submissions" USING btree ("institution_id","submitted_at","id") WHERE "submissions"."status" <> 'in_progress' and "submissions"."released_at" is null;--> statement-breakpoint
CREATE INDEX "sections_course" ON "sections" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "syllabus_items_course" ON "syllabus_items" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "syllabus_items_section" ON "syllabus_items" USING btree ("section_id");--> statement-breakpoint
CREATE INDEX "syllabus_items_session" ON "syllabus_items" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created" ON "idempotency_keys" USING btree ("created_at");