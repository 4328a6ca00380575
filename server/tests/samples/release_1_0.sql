-- A pg_dump of a household that release 1.0 stored through its API.
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.app_user (
    id uuid NOT NULL,
    email character varying NOT NULL,
    email_verified boolean NOT NULL,
    password_hash character varying NOT NULL,
    display_name character varying NOT NULL,
    locale character varying(32) NOT NULL,
    language_override character varying(32),
    theme character varying(32) NOT NULL,
    default_currency character varying,
    notify_hour integer NOT NULL,
    muted_item_ids uuid[] NOT NULL,
    two_factor_enabled boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deletion_requested_at timestamp with time zone,
    CONSTRAINT ck_app_user_language_override CHECK (((language_override)::text = ANY ((ARRAY['en'::character varying, 'cs'::character varying, 'de'::character varying, 'fr'::character varying, 'es'::character varying, 'pl'::character varying, 'zh'::character varying, 'hi'::character varying])::text[]))),
    CONSTRAINT ck_app_user_locale CHECK (((locale)::text = ANY ((ARRAY['en'::character varying, 'cs'::character varying, 'de'::character varying, 'fr'::character varying, 'es'::character varying, 'pl'::character varying, 'zh'::character varying, 'hi'::character varying])::text[]))),
    CONSTRAINT ck_app_user_notify_hour CHECK (((notify_hour >= 0) AND (notify_hour <= 23))),
    CONSTRAINT ck_app_user_theme CHECK (((theme)::text = ANY ((ARRAY['light'::character varying, 'dark'::character varying, 'system'::character varying])::text[])))
);
CREATE TABLE public.applied_change (
    user_id uuid NOT NULL,
    change_id uuid NOT NULL
);
CREATE TABLE public.attachment (
    key uuid NOT NULL,
    item_id uuid NOT NULL,
    name character varying NOT NULL,
    page_count integer,
    size_bytes integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_attachment_page_count CHECK (((page_count >= 1) AND (page_count <= 25)))
);
CREATE TABLE public.challenge (
    id uuid NOT NULL,
    user_id uuid,
    purpose character varying(32) NOT NULL,
    rate_limit_key character varying NOT NULL,
    code_hash character varying NOT NULL,
    attempts integer NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    device_name character varying,
    platform character varying(32),
    CONSTRAINT ck_challenge_platform CHECK (((platform)::text = ANY ((ARRAY['ios'::character varying, 'android'::character varying])::text[]))),
    CONSTRAINT ck_challenge_purpose CHECK (((purpose)::text = ANY ((ARRAY['sign_in'::character varying, 'enable_two_factor'::character varying, 'verify_email'::character varying, 'reset_password'::character varying])::text[])))
);
CREATE TABLE public.deleted_attachment (
    item_id uuid NOT NULL,
    key uuid NOT NULL
);
CREATE TABLE public.family_group (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.history_entry (
    id bigint NOT NULL,
    item_id uuid NOT NULL,
    group_id uuid,
    change_id uuid NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    user_id uuid,
    field character varying(32) NOT NULL,
    previous_amount_minor bigint,
    amount_minor bigint,
    previous_currency character varying,
    currency character varying,
    previous_cycle character varying,
    cycle character varying,
    previous_cycle_interval integer,
    cycle_interval integer,
    previous_next_date date,
    next_date date,
    CONSTRAINT ck_history_entry_field CHECK (((field)::text = ANY ((ARRAY['price'::character varying, 'date'::character varying])::text[])))
);
CREATE SEQUENCE public.history_entry_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.history_entry_id_seq OWNED BY public.history_entry.id;
CREATE TABLE public.item (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    group_id uuid,
    visibility character varying(32) NOT NULL,
    visibility_change_id uuid,
    kind character varying(32) NOT NULL,
    category character varying(32) NOT NULL,
    name character varying NOT NULL,
    amount_minor bigint,
    currency character varying,
    cycle character varying(32),
    cycle_interval integer NOT NULL,
    billing_day integer,
    start_date date,
    next_date date NOT NULL,
    auto_renew boolean NOT NULL,
    reminder_days integer NOT NULL,
    extra_reminder_days integer[] NOT NULL,
    notice_period_count integer,
    notice_period_unit character varying(32),
    term_end_date date,
    trial_end_date date,
    last_payment_date date,
    cancelled boolean NOT NULL,
    deleted boolean NOT NULL,
    deleted_at timestamp with time zone,
    vehicle_plate character varying,
    document_number character varying,
    holder_name character varying,
    notes character varying NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    initial_timestamp bigint NOT NULL,
    field_timestamps jsonb NOT NULL,
    CONSTRAINT ck_item_amount_minor CHECK (((amount_minor >= 0) AND (amount_minor <= '1000000000000'::bigint))),
    CONSTRAINT ck_item_category CHECK (((category)::text = ANY ((ARRAY['streaming'::character varying, 'software'::character varying, 'phone'::character varying, 'internet'::character varying, 'utilities'::character varying, 'rent'::character varying, 'insurance'::character varying, 'loan'::character varying, 'gym'::character varying, 'vehicle_inspection'::character varying, 'vehicle_insurance'::character varying, 'vignette'::character varying, 'leasing'::character varying, 'id_card'::character varying, 'driving_licence'::character varying, 'passport'::character varying, 'vehicle_registration'::character varying, 'health_card'::character varying, 'vaccination_card'::character varying, 'other'::character varying])::text[]))),
    CONSTRAINT ck_item_cycle CHECK (((cycle)::text = ANY ((ARRAY['daily'::character varying, 'weekly'::character varying, 'monthly'::character varying, 'quarterly'::character varying, 'yearly'::character varying, 'one_time'::character varying])::text[]))),
    CONSTRAINT ck_item_deleted_at CHECK ((deleted = (deleted_at IS NOT NULL))),
    CONSTRAINT ck_item_group_id CHECK ((((visibility)::text = 'family'::text) = (group_id IS NOT NULL))),
    CONSTRAINT ck_item_kind CHECK (((kind)::text = ANY ((ARRAY['payment'::character varying, 'vehicle'::character varying, 'document'::character varying])::text[]))),
    CONSTRAINT ck_item_name CHECK (((char_length((name)::text) >= 1) AND (char_length((name)::text) <= 80))),
    CONSTRAINT ck_item_notice_period_unit CHECK (((notice_period_unit)::text = ANY ((ARRAY['day'::character varying, 'week'::character varying, 'month'::character varying])::text[]))),
    CONSTRAINT ck_item_reminder_days CHECK (((reminder_days >= 0) AND (reminder_days <= 60))),
    CONSTRAINT ck_item_visibility CHECK (((visibility)::text = ANY ((ARRAY['private'::character varying, 'family'::character varying])::text[])))
);
CREATE TABLE public.item_revision (
    user_id uuid NOT NULL,
    item_id uuid NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.membership (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    user_id uuid,
    role character varying(32) NOT NULL,
    status character varying(32) NOT NULL,
    invited_email character varying NOT NULL,
    invited_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_membership_role CHECK (((role)::text = ANY ((ARRAY['owner'::character varying, 'member'::character varying])::text[]))),
    CONSTRAINT ck_membership_status CHECK (((status)::text = ANY ((ARRAY['invited'::character varying, 'active'::character varying, 'removed'::character varying])::text[]))),
    CONSTRAINT ck_membership_user_id CHECK ((((status)::text = 'invited'::text) = (user_id IS NULL)))
);
CREATE TABLE public.push_token (
    session_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token character varying NOT NULL,
    platform character varying(32) NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_push_token_platform CHECK (((platform)::text = ANY ((ARRAY['ios'::character varying, 'android'::character varying])::text[])))
);
CREATE TABLE public.queued_mail (
    id uuid NOT NULL,
    actor_id uuid NOT NULL,
    recipient character varying NOT NULL,
    subject character varying NOT NULL,
    body character varying NOT NULL,
    attempts integer NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_limit_window (
    key character varying NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rendered_item (
    item_id uuid NOT NULL,
    json_text character varying
);
CREATE TABLE public.sync_epoch (
    value character varying NOT NULL
);
CREATE TABLE public.user_session (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_name character varying,
    platform character varying(32),
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone,
    CONSTRAINT ck_user_session_platform CHECK (((platform)::text = ANY ((ARRAY['ios'::character varying, 'android'::character varying])::text[])))
);
ALTER TABLE ONLY public.history_entry ALTER COLUMN id SET DEFAULT nextval('public.history_entry_id_seq'::regclass);
INSERT INTO public.alembic_version VALUES ('0002');
INSERT INTO public.app_user VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'olga@example.com', true, '$argon2id$v=19$m=19456,t=2,p=1$O6e0NoYwpnQO4Tyn9D4HIA$CacMtaBV2vHFJZfL1HKXIiboo3oCverZ5eUoMBU+6TI', 'Olga', 'en', NULL, 'system', NULL, 9, '{}', false, '2027-01-11 03:19:47.048976+00', NULL);
INSERT INTO public.app_user VALUES ('f14d5802-bef2-45ca-9cc9-dddba94193f5', 'milan@example.com', true, '$argon2id$v=19$m=19456,t=2,p=1$bM15by2FEAIAYKy1thYiJA$meSkfRj/pAazgSpAfmAi9onpnRT4nw1VII6dmYTJjt4', 'Milan', 'en', NULL, 'system', NULL, 9, '{}', false, '2027-01-11 03:19:47.145518+00', NULL);
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '6fc6aaf3-421c-4eb4-af37-9e98e44a6576');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '67ee7bdd-c31e-4811-a5c8-4c64ed7cf5ce');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'b5244935-e942-4df3-8ebf-538a766f0b8d');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '2cfd1bb0-0eec-4419-8f4f-11fae20155f0');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '3e9a834d-5b1d-4dd2-b64b-660561e5ac94');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '5c071019-113b-46bd-ba81-2595c582ebdd');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '8c5a6c72-b200-4404-bfa7-4da52cb02ff9');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '09366908-f32d-47c7-9a3f-8a9ca47729cf');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '628d4e4e-7f2b-4ac9-a475-e3b3335b1229');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '607d26dc-5250-4896-863d-99a9d84a6505');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'fcabd69e-4497-4867-a2d1-4231b6d6a32f');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'a197e2c9-4e6d-46da-9c61-571c35bcbead');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'e93af44c-c521-4159-a140-9ecc4f192425');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '91c4faa7-5788-43d3-a9a0-7c33b7e18a58');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '4362d2a2-ba9b-49be-ae19-df274d7d812d');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '863fadd9-f5de-4d89-bcaa-142624973582');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '7f53fc9c-5f97-4485-a5a6-731d4694c119');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'aba7b925-3d21-4473-a5b7-743dad603486');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '54f14ec0-1e8d-4c92-ac85-f60ebd3b3c92');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'b261352a-1d16-437e-a284-9c49323d5a98');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'c4ec36f1-dc1d-47fe-9bfa-1d98c594baab');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '92205981-eed1-4fdc-af40-49753286fec9');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '7e0cbc60-161f-4423-8e1c-b8b6ef124528');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'ca5781b9-4801-448d-a004-b292ecea2023');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '90bf9be6-9415-4b01-a119-18fc904223a4');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'fae68e17-93bf-46c6-aff0-7feddd3b39d6');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'a967d2b3-7665-40cd-a549-ac712256d97a');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '687bc514-7350-40af-b049-4b88252e953b');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '8a0cbde3-8c37-4cac-b405-bdf6bfe600f3');
INSERT INTO public.applied_change VALUES ('f14d5802-bef2-45ca-9cc9-dddba94193f5', 'a0621a02-bc24-49e2-845b-1589a7fde405');
INSERT INTO public.applied_change VALUES ('f14d5802-bef2-45ca-9cc9-dddba94193f5', 'bae9165c-00b0-48d8-9483-b246b65edc1f');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'd7beb8ea-8784-4cf0-9583-588da6f09f07');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '7e5500d0-69eb-496d-998a-97ec815ecedf');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'fb6f600a-28ed-41ee-9733-ad7e98cb7949');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '24462636-fb67-46fc-abca-fbe14dc39910');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '123801c0-6c7e-4924-9a57-8e9b01a5bf4b');
INSERT INTO public.applied_change VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '9e7a3ef5-a266-42b4-b39f-a2226b361aa7');
INSERT INTO public.attachment VALUES ('98beee86-bc03-4898-b4d3-fcceae2471e2', '02b7b557-3a77-4f5d-8ce9-af81ce23798c', 'Scan', 1, 35, '2027-01-11 03:19:47.332842+00');
INSERT INTO public.family_group VALUES ('9b42fdef-5a87-466a-bff1-f5012563b370', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '2027-01-11 03:19:47.196126+00');
INSERT INTO public.history_entry VALUES (1, 'af681b29-0833-4a23-a530-ed249fa59ca9', NULL, 'b5244935-e942-4df3-8ebf-538a766f0b8d', '2026-01-30 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-31', '2026-02-28');
INSERT INTO public.history_entry VALUES (2, 'af681b29-0833-4a23-a530-ed249fa59ca9', NULL, '2cfd1bb0-0eec-4419-8f4f-11fae20155f0', '2026-03-10 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1000, 1200, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (3, 'af681b29-0833-4a23-a530-ed249fa59ca9', NULL, '3e9a834d-5b1d-4dd2-b64b-660561e5ac94', '2026-04-02 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-02-28', '2026-04-30');
INSERT INTO public.history_entry VALUES (4, 'd07ac07d-c9e2-472c-b2eb-e421cda773eb', NULL, '8c5a6c72-b200-4404-bfa7-4da52cb02ff9', '2026-01-05 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2026-02-11');
INSERT INTO public.history_entry VALUES (5, '429b83c2-815d-4cdb-94d6-78a31731013f', NULL, '628d4e4e-7f2b-4ac9-a475-e3b3335b1229', '2026-01-20 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2026-02-20');
INSERT INTO public.history_entry VALUES (6, '429b83c2-815d-4cdb-94d6-78a31731013f', NULL, '607d26dc-5250-4896-863d-99a9d84a6505', '2026-01-21 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-02-20', '2026-01-20');
INSERT INTO public.history_entry VALUES (7, '4bea1a6a-3117-468c-ab43-06f2a0d0b354', NULL, 'a197e2c9-4e6d-46da-9c61-571c35bcbead', '2026-01-20 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2026-02-20');
INSERT INTO public.history_entry VALUES (8, '726638e7-8306-44f9-a6f1-65ebd6123edb', NULL, '91c4faa7-5788-43d3-a9a0-7c33b7e18a58', '2026-03-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2026-03-20');
INSERT INTO public.history_entry VALUES (9, '5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4', NULL, '7f53fc9c-5f97-4485-a5a6-731d4694c119', '2026-02-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1000, 900, 'USD', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (10, '5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4', NULL, 'aba7b925-3d21-4473-a5b7-743dad603486', '2026-03-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 900, 950, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (11, 'a1f07ae8-d845-4f00-bfb7-4acc4763ae91', NULL, 'b261352a-1d16-437e-a284-9c49323d5a98', '2026-02-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1000, 1100, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (12, 'a1f07ae8-d845-4f00-bfb7-4acc4763ae91', NULL, 'c4ec36f1-dc1d-47fe-9bfa-1d98c594baab', '2026-03-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1100, NULL, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (13, '564071bb-0d99-499f-bf9c-df9689680219', NULL, '7e0cbc60-161f-4423-8e1c-b8b6ef124528', '2026-01-10 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2036-01-10');
INSERT INTO public.history_entry VALUES (14, 'b37cb952-fbeb-42d5-ae41-ad15747d9733', NULL, 'a967d2b3-7665-40cd-a549-ac712256d97a', '2026-01-20 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-01-20', '2026-02-20');
INSERT INTO public.history_entry VALUES (15, 'b37cb952-fbeb-42d5-ae41-ad15747d9733', NULL, '687bc514-7350-40af-b049-4b88252e953b', '2026-02-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 777, 2000, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (16, 'b37cb952-fbeb-42d5-ae41-ad15747d9733', '9b42fdef-5a87-466a-bff1-f5012563b370', 'a0621a02-bc24-49e2-845b-1589a7fde405', '2026-02-20 10:00:00+00', 'f14d5802-bef2-45ca-9cc9-dddba94193f5', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-02-20', '2026-03-20');
INSERT INTO public.history_entry VALUES (17, 'b37cb952-fbeb-42d5-ae41-ad15747d9733', '9b42fdef-5a87-466a-bff1-f5012563b370', 'bae9165c-00b0-48d8-9483-b246b65edc1f', '2026-03-01 10:00:00+00', 'f14d5802-bef2-45ca-9cc9-dddba94193f5', 'price', 2000, 2500, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (18, '34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', '9b42fdef-5a87-466a-bff1-f5012563b370', 'fb6f600a-28ed-41ee-9733-ad7e98cb7949', '2026-02-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1000, 1100, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry VALUES (19, '34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', NULL, '123801c0-6c7e-4924-9a57-8e9b01a5bf4b', '2026-03-01 10:00:00+00', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'price', 1100, 1300, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.item VALUES ('02b7b557-3a77-4f5d-8ce9-af81ce23798c', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'vehicle', 'leasing', 'Škoda Octavia', 1000000000000, 'CZK', 'monthly', 6, 31, '2026-01-31', '2027-07-31', true, 60, '{365,0}', 3, 'month', '2029-01-31', '2026-02-28', '2030-01-31', true, false, NULL, '1AB 2345', 'L-77', 'Jiří Novák', 'First line
Second line', '2026-01-01 10:00:00+00', 1767261600000, '{}');
INSERT INTO public.item VALUES ('af681b29-0833-4a23-a530-ed249fa59ca9', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Renewed', 1200, 'EUR', 'monthly', 1, 31, NULL, '2026-04-30', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-04-02 10:00:00+00', 1767261600000, '{"next_date": 1775124000000, "amount_minor": 1773136800000}');
INSERT INTO public.item VALUES ('d07ac07d-c9e2-472c-b2eb-e421cda773eb', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Corrected', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-02-11', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-01-05 10:00:00+00', 1767261600000, '{"next_date": 1767607200000}');
INSERT INTO public.item VALUES ('429b83c2-815d-4cdb-94d6-78a31731013f', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Undone', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-01-21 10:00:00+00', 1767261600000, '{"next_date": 1768989600000}');
INSERT INTO public.item VALUES ('4bea1a6a-3117-468c-ab43-06f2a0d0b354', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Automatic', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-02-20', true, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-01-20 10:00:00+00', 1767261600000, '{"next_date": 1768903200000}');
INSERT INTO public.item VALUES ('34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '9b42fdef-5a87-466a-bff1-f5012563b370', 'family', '9e7a3ef5-a266-42b4-b39f-a2226b361aa7', 'payment', 'streaming', 'Shared twice', 1300, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-03-01 10:00:00+00', 1767261600000, '{"amount_minor": 1772359200000}');
INSERT INTO public.item VALUES ('726638e7-8306-44f9-a6f1-65ebd6123edb', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Cancelled', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-03-20', true, 7, '{}', NULL, NULL, NULL, NULL, NULL, true, false, NULL, NULL, NULL, NULL, 'Later edit', '2026-05-01 10:00:00+00', 1767261600000, '{"notes": 1777629600000, "cancelled": 1772359200000, "next_date": 1772359200000}');
INSERT INTO public.item VALUES ('5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Other currency', 950, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-03-01 10:00:00+00', 1767261600000, '{"currency": 1769940000000, "amount_minor": 1772359200000}');
INSERT INTO public.item VALUES ('a1f07ae8-d845-4f00-bfb7-4acc4763ae91', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Price removed', NULL, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-03-01 10:00:00+00', 1767261600000, '{"amount_minor": 1772359200000}');
INSERT INTO public.item VALUES ('564071bb-0d99-499f-bf9c-df9689680219', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'document', 'passport', 'Passport', NULL, NULL, NULL, 1, NULL, NULL, '2036-01-10', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-01-10 10:00:00+00', 1767261600000, '{"next_date": 1768039200000}');
INSERT INTO public.item VALUES ('d493ae71-6c31-4386-bd91-0f679d92af83', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Long notice', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', 730, 'day', NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-01-01 10:00:00+00', 1767261600000, '{}');
INSERT INTO public.item VALUES ('9d466b97-7149-49dc-8312-1c577c8c2b96', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, 'private', NULL, 'payment', 'streaming', 'Deleted', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2026-01-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, true, '2027-01-11 03:19:47.676267+00', NULL, NULL, NULL, '', '2026-01-01 10:00:00+00', 1767261600000, '{}');
INSERT INTO public.item VALUES ('b37cb952-fbeb-42d5-ae41-ad15747d9733', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '9b42fdef-5a87-466a-bff1-f5012563b370', 'family', '8a0cbde3-8c37-4cac-b405-bdf6bfe600f3', 'payment', 'streaming', 'Shared later', 2500, 'EUR', 'monthly', 1, NULL, NULL, '2026-03-20', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2026-03-01 10:00:00+00', 1767261600000, '{"next_date": 1771581600000, "amount_minor": 1772359200000}');
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '02b7b557-3a77-4f5d-8ce9-af81ce23798c', 2);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'af681b29-0833-4a23-a530-ed249fa59ca9', 6);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'd07ac07d-c9e2-472c-b2eb-e421cda773eb', 8);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '429b83c2-815d-4cdb-94d6-78a31731013f', 11);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '4bea1a6a-3117-468c-ab43-06f2a0d0b354', 13);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '726638e7-8306-44f9-a6f1-65ebd6123edb', 16);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4', 19);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'a1f07ae8-d845-4f00-bfb7-4acc4763ae91', 22);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '564071bb-0d99-499f-bf9c-df9689680219', 24);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'd493ae71-6c31-4386-bd91-0f679d92af83', 25);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '9d466b97-7149-49dc-8312-1c577c8c2b96', 26);
INSERT INTO public.item_revision VALUES ('f14d5802-bef2-45ca-9cc9-dddba94193f5', 'b37cb952-fbeb-42d5-ae41-ad15747d9733', 3);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'b37cb952-fbeb-42d5-ae41-ad15747d9733', 32);
INSERT INTO public.item_revision VALUES ('38bb7cb8-30cd-4940-ba85-a321a7ed5c68', '34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', 38);
INSERT INTO public.item_revision VALUES ('f14d5802-bef2-45ca-9cc9-dddba94193f5', '34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', 7);
INSERT INTO public.membership VALUES ('ec168a4d-c7d5-4209-adb8-563a5f0636e3', '9b42fdef-5a87-466a-bff1-f5012563b370', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'owner', 'active', 'olga@example.com', '2027-01-11 03:19:47.198216+00');
INSERT INTO public.membership VALUES ('673cd949-8615-4806-aff0-f8314297f11d', '9b42fdef-5a87-466a-bff1-f5012563b370', 'f14d5802-bef2-45ca-9cc9-dddba94193f5', 'member', 'active', 'milan@example.com', '2027-01-11 03:19:47.204073+00');
INSERT INTO public.queued_mail VALUES ('4759643d-02b7-4211-8516-2d378e33cb6e', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', 'milan@example.com', 'An invitation to a family on Foredue', 'Olga (olga@example.com) invites you to share subscriptions, contracts and documents in Foredue.
Open the Foredue app and sign in or create an account with this e-mail address to accept. The invitation is valid for 14 days. Your private items stay private.
', 0, '2027-01-11 03:19:47.207354+00');
INSERT INTO public.rendered_item VALUES ('02b7b557-3a77-4f5d-8ce9-af81ce23798c', '{"id":"02b7b557-3a77-4f5d-8ce9-af81ce23798c","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"vehicle","category":"leasing","name":"Škoda Octavia","amountMinor":1000000000000,"currency":"CZK","cycle":"monthly","cycleInterval":6,"billingDay":31,"startDate":"2026-01-31","nextDate":"2027-07-31","autoRenew":true,"reminderDays":60,"extraReminderDays":[365,0],"noticePeriodCount":3,"noticePeriodUnit":"month","termEndDate":"2029-01-31","trialEndDate":"2026-02-28","lastPaymentDate":"2030-01-31","cancelled":true,"deleted":false,"deletedAt":null,"vehiclePlate":"1AB 2345","documentNumber":"L-77","holderName":"Jiří Novák","notes":"First line\nSecond line","updatedAt":"2026-01-01T10:00:00.000Z","attachments":[{"key":"98beee86-bc03-4898-b4d3-fcceae2471e2","name":"Scan","pageCount":1,"sizeBytes":35,"createdAt":"2027-01-11T03:19:47.332Z"}],"changeHistory":[]}');
INSERT INTO public.rendered_item VALUES ('d07ac07d-c9e2-472c-b2eb-e421cda773eb', '{"id":"d07ac07d-c9e2-472c-b2eb-e421cda773eb","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Corrected","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-02-11","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-05T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"8c5a6c72-b200-4404-bfa7-4da52cb02ff9","changedAt":"2026-01-05T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-20","nextDate":"2026-02-11"}]}');
INSERT INTO public.rendered_item VALUES ('af681b29-0833-4a23-a530-ed249fa59ca9', '{"id":"af681b29-0833-4a23-a530-ed249fa59ca9","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Renewed","amountMinor":1200,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":31,"startDate":null,"nextDate":"2026-04-30","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-04-02T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"b5244935-e942-4df3-8ebf-538a766f0b8d","changedAt":"2026-01-30T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-31","nextDate":"2026-02-28"},{"changeId":"2cfd1bb0-0eec-4419-8f4f-11fae20155f0","changedAt":"2026-03-10T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"price","previousAmountMinor":1000,"amountMinor":1200,"previousCurrency":"EUR","currency":"EUR","previousCycle":"monthly","cycle":"monthly","previousCycleInterval":1,"cycleInterval":1,"previousNextDate":null,"nextDate":null},{"changeId":"3e9a834d-5b1d-4dd2-b64b-660561e5ac94","changedAt":"2026-04-02T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-02-28","nextDate":"2026-04-30"}]}');
INSERT INTO public.rendered_item VALUES ('4bea1a6a-3117-468c-ab43-06f2a0d0b354', '{"id":"4bea1a6a-3117-468c-ab43-06f2a0d0b354","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Automatic","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-02-20","autoRenew":true,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-20T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"a197e2c9-4e6d-46da-9c61-571c35bcbead","changedAt":"2026-01-20T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-20","nextDate":"2026-02-20"}]}');
INSERT INTO public.rendered_item VALUES ('a1f07ae8-d845-4f00-bfb7-4acc4763ae91', '{"id":"a1f07ae8-d845-4f00-bfb7-4acc4763ae91","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Price removed","amountMinor":null,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-01-20","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-03-01T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"b261352a-1d16-437e-a284-9c49323d5a98","changedAt":"2026-02-01T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"price","previousAmountMinor":1000,"amountMinor":1100,"previousCurrency":"EUR","currency":"EUR","previousCycle":"monthly","cycle":"monthly","previousCycleInterval":1,"cycleInterval":1,"previousNextDate":null,"nextDate":null},{"changeId":"c4ec36f1-dc1d-47fe-9bfa-1d98c594baab","changedAt":"2026-03-01T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"price","previousAmountMinor":1100,"amountMinor":null,"previousCurrency":"EUR","currency":"EUR","previousCycle":"monthly","cycle":"monthly","previousCycleInterval":1,"cycleInterval":1,"previousNextDate":null,"nextDate":null}]}');
INSERT INTO public.rendered_item VALUES ('429b83c2-815d-4cdb-94d6-78a31731013f', '{"id":"429b83c2-815d-4cdb-94d6-78a31731013f","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Undone","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-01-20","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-21T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"628d4e4e-7f2b-4ac9-a475-e3b3335b1229","changedAt":"2026-01-20T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-20","nextDate":"2026-02-20"},{"changeId":"607d26dc-5250-4896-863d-99a9d84a6505","changedAt":"2026-01-21T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-02-20","nextDate":"2026-01-20"}]}');
INSERT INTO public.rendered_item VALUES ('726638e7-8306-44f9-a6f1-65ebd6123edb', '{"id":"726638e7-8306-44f9-a6f1-65ebd6123edb","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Cancelled","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-03-20","autoRenew":true,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":true,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"Later edit","updatedAt":"2026-05-01T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"91c4faa7-5788-43d3-a9a0-7c33b7e18a58","changedAt":"2026-03-01T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-20","nextDate":"2026-03-20"}]}');
INSERT INTO public.rendered_item VALUES ('5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4', '{"id":"5b9672f3-ebcf-4d2b-b4d9-dd6a9b4da1f4","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Other currency","amountMinor":950,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-01-20","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-03-01T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"7f53fc9c-5f97-4485-a5a6-731d4694c119","changedAt":"2026-02-01T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"price","previousAmountMinor":1000,"amountMinor":900,"previousCurrency":"USD","currency":"EUR","previousCycle":"monthly","cycle":"monthly","previousCycleInterval":1,"cycleInterval":1,"previousNextDate":null,"nextDate":null},{"changeId":"aba7b925-3d21-4473-a5b7-743dad603486","changedAt":"2026-03-01T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"price","previousAmountMinor":900,"amountMinor":950,"previousCurrency":"EUR","currency":"EUR","previousCycle":"monthly","cycle":"monthly","previousCycleInterval":1,"cycleInterval":1,"previousNextDate":null,"nextDate":null}]}');
INSERT INTO public.rendered_item VALUES ('564071bb-0d99-499f-bf9c-df9689680219', '{"id":"564071bb-0d99-499f-bf9c-df9689680219","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"document","category":"passport","name":"Passport","amountMinor":null,"currency":null,"cycle":null,"cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2036-01-10","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-10T10:00:00.000Z","attachments":[],"changeHistory":[{"changeId":"7e0cbc60-161f-4423-8e1c-b8b6ef124528","changedAt":"2026-01-10T10:00:00.000Z","userId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","field":"date","previousAmountMinor":null,"amountMinor":null,"previousCurrency":null,"currency":null,"previousCycle":null,"cycle":null,"previousCycleInterval":null,"cycleInterval":null,"previousNextDate":"2026-01-20","nextDate":"2036-01-10"}]}');
INSERT INTO public.rendered_item VALUES ('d493ae71-6c31-4386-bd91-0f679d92af83', '{"id":"d493ae71-6c31-4386-bd91-0f679d92af83","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Long notice","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-01-20","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":730,"noticePeriodUnit":"day","termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":false,"deletedAt":null,"vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-01T10:00:00.000Z","attachments":[],"changeHistory":[]}');
INSERT INTO public.rendered_item VALUES ('9d466b97-7149-49dc-8312-1c577c8c2b96', '{"id":"9d466b97-7149-49dc-8312-1c577c8c2b96","ownerId":"38bb7cb8-30cd-4940-ba85-a321a7ed5c68","groupId":null,"visibility":"private","visibilityChangeId":null,"kind":"payment","category":"streaming","name":"Deleted","amountMinor":1000,"currency":"EUR","cycle":"monthly","cycleInterval":1,"billingDay":null,"startDate":null,"nextDate":"2026-01-20","autoRenew":false,"reminderDays":7,"extraReminderDays":[],"noticePeriodCount":null,"noticePeriodUnit":null,"termEndDate":null,"trialEndDate":null,"lastPaymentDate":null,"cancelled":false,"deleted":true,"deletedAt":"2027-01-11T03:19:47.676Z","vehiclePlate":null,"documentNumber":null,"holderName":null,"notes":"","updatedAt":"2026-01-01T10:00:00.000Z","attachments":[],"changeHistory":[]}');
INSERT INTO public.rendered_item VALUES ('34a71b8a-e38a-42ed-8dd5-d4283ccc8dcf', NULL);
INSERT INTO public.rendered_item VALUES ('b37cb952-fbeb-42d5-ae41-ad15747d9733', NULL);
INSERT INTO public.sync_epoch VALUES ('0ac05b649c4c');
INSERT INTO public.user_session VALUES ('c0b757af-32a5-4cd7-8e24-da959e6635de', '38bb7cb8-30cd-4940-ba85-a321a7ed5c68', NULL, NULL, '2027-01-11 03:19:47.054438+00', '2027-01-11 03:19:47.054455+00', NULL);
INSERT INTO public.user_session VALUES ('1b0fb0b3-0b3b-4cf1-9b30-6c9b76dad77f', 'f14d5802-bef2-45ca-9cc9-dddba94193f5', NULL, NULL, '2027-01-11 03:19:47.148282+00', '2027-01-11 03:19:47.148298+00', NULL);
SELECT pg_catalog.setval('public.history_entry_id_seq', 19, true);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.app_user
    ADD CONSTRAINT pk_app_user PRIMARY KEY (id);
ALTER TABLE ONLY public.applied_change
    ADD CONSTRAINT pk_applied_change PRIMARY KEY (user_id, change_id);
ALTER TABLE ONLY public.attachment
    ADD CONSTRAINT pk_attachment PRIMARY KEY (key);
ALTER TABLE ONLY public.challenge
    ADD CONSTRAINT pk_challenge PRIMARY KEY (id);
ALTER TABLE ONLY public.deleted_attachment
    ADD CONSTRAINT pk_deleted_attachment PRIMARY KEY (item_id, key);
ALTER TABLE ONLY public.family_group
    ADD CONSTRAINT pk_family_group PRIMARY KEY (id);
ALTER TABLE ONLY public.history_entry
    ADD CONSTRAINT pk_history_entry PRIMARY KEY (id);
ALTER TABLE ONLY public.item
    ADD CONSTRAINT pk_item PRIMARY KEY (id);
ALTER TABLE ONLY public.item_revision
    ADD CONSTRAINT pk_item_revision PRIMARY KEY (user_id, item_id);
ALTER TABLE ONLY public.membership
    ADD CONSTRAINT pk_membership PRIMARY KEY (id);
ALTER TABLE ONLY public.push_token
    ADD CONSTRAINT pk_push_token PRIMARY KEY (session_id);
ALTER TABLE ONLY public.queued_mail
    ADD CONSTRAINT pk_queued_mail PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limit_window
    ADD CONSTRAINT pk_rate_limit_window PRIMARY KEY (key);
ALTER TABLE ONLY public.rendered_item
    ADD CONSTRAINT pk_rendered_item PRIMARY KEY (item_id);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT pk_sync_epoch PRIMARY KEY (value);
ALTER TABLE ONLY public.user_session
    ADD CONSTRAINT pk_user_session PRIMARY KEY (id);
ALTER TABLE ONLY public.app_user
    ADD CONSTRAINT uq_app_user_email UNIQUE (email);
ALTER TABLE ONLY public.family_group
    ADD CONSTRAINT uq_family_group_owner_id UNIQUE (owner_id);
ALTER TABLE ONLY public.item_revision
    ADD CONSTRAINT uq_item_revision_user_id_revision UNIQUE (user_id, revision);
CREATE INDEX ix_attachment_item_id ON public.attachment USING btree (item_id);
CREATE INDEX ix_challenge_user_id ON public.challenge USING btree (user_id);
CREATE INDEX ix_history_entry_item_id ON public.history_entry USING btree (item_id);
CREATE INDEX ix_history_entry_user_id ON public.history_entry USING btree (user_id);
CREATE INDEX ix_item_deleted_at ON public.item USING btree (deleted_at) WHERE (deleted_at IS NOT NULL);
CREATE INDEX ix_item_group_id ON public.item USING btree (group_id) WHERE (group_id IS NOT NULL);
CREATE INDEX ix_item_owner_id ON public.item USING btree (owner_id);
CREATE INDEX ix_membership_group_id ON public.membership USING btree (group_id);
CREATE INDEX ix_membership_invited_email ON public.membership USING btree (invited_email);
CREATE INDEX ix_membership_user_id ON public.membership USING btree (user_id);
CREATE INDEX ix_push_token_user_id ON public.push_token USING btree (user_id);
CREATE INDEX ix_queued_mail_next_attempt_at ON public.queued_mail USING btree (next_attempt_at);
CREATE INDEX ix_user_session_user_id ON public.user_session USING btree (user_id);
CREATE UNIQUE INDEX uq_membership_active_user_id ON public.membership USING btree (user_id) WHERE ((status)::text = 'active'::text);
ALTER TABLE ONLY public.applied_change
    ADD CONSTRAINT fk_applied_change_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.attachment
    ADD CONSTRAINT fk_attachment_item_id FOREIGN KEY (item_id) REFERENCES public.item(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.challenge
    ADD CONSTRAINT fk_challenge_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deleted_attachment
    ADD CONSTRAINT fk_deleted_attachment_item_id FOREIGN KEY (item_id) REFERENCES public.item(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.family_group
    ADD CONSTRAINT fk_family_group_owner_id FOREIGN KEY (owner_id) REFERENCES public.app_user(id);
ALTER TABLE ONLY public.history_entry
    ADD CONSTRAINT fk_history_entry_item_id FOREIGN KEY (item_id) REFERENCES public.item(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.history_entry
    ADD CONSTRAINT fk_history_entry_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.item
    ADD CONSTRAINT fk_item_group_id FOREIGN KEY (group_id) REFERENCES public.family_group(id);
ALTER TABLE ONLY public.item
    ADD CONSTRAINT fk_item_owner_id FOREIGN KEY (owner_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.item_revision
    ADD CONSTRAINT fk_item_revision_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.membership
    ADD CONSTRAINT fk_membership_group_id FOREIGN KEY (group_id) REFERENCES public.family_group(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.membership
    ADD CONSTRAINT fk_membership_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_token
    ADD CONSTRAINT fk_push_token_session_id FOREIGN KEY (session_id) REFERENCES public.user_session(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_token
    ADD CONSTRAINT fk_push_token_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.queued_mail
    ADD CONSTRAINT fk_queued_mail_actor_id FOREIGN KEY (actor_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rendered_item
    ADD CONSTRAINT fk_rendered_item_item_id FOREIGN KEY (item_id) REFERENCES public.item(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.user_session
    ADD CONSTRAINT fk_user_session_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
