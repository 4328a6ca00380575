SELECT pg_catalog.set_config('search_path', '', false);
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
INSERT INTO public.alembic_version (version_num) VALUES ('0001');
INSERT INTO public.app_user (id, email, email_verified, password_hash, display_name, locale, language_override, theme, default_currency, notify_hour, muted_item_ids, two_factor_enabled, created_at, deletion_requested_at) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', 'olga@example.com', false, '$argon2id$v=19$m=19456,t=2,p=1$07rXOkeo1bq3NkbIuReCMA$4U1m9NciKAVZjN3HW+W/+o41HU65TBX9bNc2uCjueP8', 'Olga', 'en', NULL, 'system', NULL, 9, '{}', false, '2027-01-10 23:47:34.170076+00', NULL);
INSERT INTO public.app_user (id, email, email_verified, password_hash, display_name, locale, language_override, theme, default_currency, notify_hour, muted_item_ids, two_factor_enabled, created_at, deletion_requested_at) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', 'milan@example.com', true, '$argon2id$v=19$m=19456,t=2,p=1$nbO2lrJ2jtF6D0FICeEcYw$QJgWXQTKKSDizPn1/c1WzRCqlv4/qTfJ4cRoaxxY85w', 'Milan', 'en', NULL, 'system', NULL, 9, '{}', false, '2027-01-10 23:47:34.255177+00', NULL);
INSERT INTO public.applied_change (user_id, change_id) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', '96adfbf5-eb19-4bd1-b631-6e9e1a4a3206');
INSERT INTO public.applied_change (user_id, change_id) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', '6ac40558-ab1c-4842-a0f8-71cd9c0fe949');
INSERT INTO public.applied_change (user_id, change_id) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', '0c1f8cb9-7122-4f05-8e89-faf7296d02e9');
INSERT INTO public.applied_change (user_id, change_id) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', '5677a763-ffc4-4fe7-a93d-7d90d68662db');
INSERT INTO public.applied_change (user_id, change_id) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', '2d2c8df4-4b38-4874-b09a-0707118790e2');
INSERT INTO public.applied_change (user_id, change_id) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', 'df54cf24-0432-41be-ae00-d74dcd905126');
INSERT INTO public.attachment (key, item_id, name, page_count, size_bytes, created_at) VALUES ('241a5f79-2fea-483d-84e5-7ac7efc6961f', '55d43451-cc20-47aa-ad9d-c3cf07e38644', 'Občanka', 1, 35, '2027-01-10 23:47:34.482509+00');
INSERT INTO public.family_group (id, owner_id, created_at) VALUES ('30262bf2-67ae-4ebb-850f-8eceb90fc3a6', '198fb55b-92b8-4edd-b869-04eeff91164a', '2027-01-10 23:47:34.342226+00');
INSERT INTO public.history_entry (id, item_id, group_id, change_id, changed_at, user_id, field, previous_amount_minor, amount_minor, previous_currency, currency, previous_cycle, cycle, previous_cycle_interval, cycle_interval, previous_next_date, next_date) VALUES (1, 'bb60b08f-3644-4472-97d2-7ee4690199c3', '30262bf2-67ae-4ebb-850f-8eceb90fc3a6', '2d2c8df4-4b38-4874-b09a-0707118790e2', '2027-01-10 23:47:34.529+00', '198fb55b-92b8-4edd-b869-04eeff91164a', 'price', 1000, 1200, 'EUR', 'EUR', 'monthly', 'monthly', 1, 1, NULL, NULL);
INSERT INTO public.history_entry (id, item_id, group_id, change_id, changed_at, user_id, field, previous_amount_minor, amount_minor, previous_currency, currency, previous_cycle, cycle, previous_cycle_interval, cycle_interval, previous_next_date, next_date) VALUES (2, 'bb60b08f-3644-4472-97d2-7ee4690199c3', '30262bf2-67ae-4ebb-850f-8eceb90fc3a6', '2d2c8df4-4b38-4874-b09a-0707118790e2', '2027-01-10 23:47:34.529+00', '198fb55b-92b8-4edd-b869-04eeff91164a', 'date', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-02-15', '2027-03-15');
INSERT INTO public.item (id, owner_id, group_id, visibility, visibility_change_id, kind, category, name, amount_minor, currency, cycle, cycle_interval, billing_day, start_date, next_date, auto_renew, reminder_days, extra_reminder_days, notice_period_count, notice_period_unit, term_end_date, trial_end_date, last_payment_date, cancelled, deleted, deleted_at, vehicle_plate, document_number, holder_name, notes, updated_at, initial_timestamp, field_timestamps) VALUES ('eb51ffc9-9430-48b8-a135-16cd3e0489b1', '198fb55b-92b8-4edd-b869-04eeff91164a', NULL, 'private', NULL, 'vehicle', 'leasing', 'Škoda Octavia', 1000000000000, 'CZK', 'monthly', 6, 31, '2026-01-31', '2027-07-31', true, 60, '{365,0}', 3, 'month', '2029-01-31', '2026-02-28', '2030-01-31', true, false, NULL, '1AB 2345', 'L-77', 'Jiří Novák', 'First line
Second line', '2027-01-09 23:47:34.392+00', 1799538454392, '{}');
INSERT INTO public.item (id, owner_id, group_id, visibility, visibility_change_id, kind, category, name, amount_minor, currency, cycle, cycle_interval, billing_day, start_date, next_date, auto_renew, reminder_days, extra_reminder_days, notice_period_count, notice_period_unit, term_end_date, trial_end_date, last_payment_date, cancelled, deleted, deleted_at, vehicle_plate, document_number, holder_name, notes, updated_at, initial_timestamp, field_timestamps) VALUES ('55d43451-cc20-47aa-ad9d-c3cf07e38644', '198fb55b-92b8-4edd-b869-04eeff91164a', NULL, 'private', NULL, 'document', 'passport', '护照 पासपोर्ट', NULL, NULL, NULL, 1, NULL, NULL, '2027-02-15', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2027-01-09 23:47:34.421+00', 1799538454421, '{}');
INSERT INTO public.item (id, owner_id, group_id, visibility, visibility_change_id, kind, category, name, amount_minor, currency, cycle, cycle_interval, billing_day, start_date, next_date, auto_renew, reminder_days, extra_reminder_days, notice_period_count, notice_period_unit, term_end_date, trial_end_date, last_payment_date, cancelled, deleted, deleted_at, vehicle_plate, document_number, holder_name, notes, updated_at, initial_timestamp, field_timestamps) VALUES ('bb60b08f-3644-4472-97d2-7ee4690199c3', '440fa5f6-1afd-48db-b7b1-d6d11d438b62', '30262bf2-67ae-4ebb-850f-8eceb90fc3a6', 'family', '5677a763-ffc4-4fe7-a93d-7d90d68662db', 'payment', 'streaming', 'AT&T', 1200, 'EUR', 'monthly', 1, NULL, NULL, '2027-03-15', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2027-01-10 23:47:34.529+00', 1799538454502, '{"next_date": 1799624854529, "amount_minor": 1799624854529}');
INSERT INTO public.item (id, owner_id, group_id, visibility, visibility_change_id, kind, category, name, amount_minor, currency, cycle, cycle_interval, billing_day, start_date, next_date, auto_renew, reminder_days, extra_reminder_days, notice_period_count, notice_period_unit, term_end_date, trial_end_date, last_payment_date, cancelled, deleted, deleted_at, vehicle_plate, document_number, holder_name, notes, updated_at, initial_timestamp, field_timestamps) VALUES ('95f5dc86-ee35-480f-800e-a5a95a86766d', '440fa5f6-1afd-48db-b7b1-d6d11d438b62', NULL, 'private', NULL, 'payment', 'streaming', 'Private', 1000, 'EUR', 'monthly', 1, NULL, NULL, '2027-02-15', false, 7, '{}', NULL, NULL, NULL, NULL, NULL, false, false, NULL, NULL, NULL, NULL, '', '2027-01-09 23:47:34.544+00', 1799538454544, '{}');
INSERT INTO public.item_revision (user_id, item_id, revision) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', 'eb51ffc9-9430-48b8-a135-16cd3e0489b1', 1);
INSERT INTO public.item_revision (user_id, item_id, revision) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', '55d43451-cc20-47aa-ad9d-c3cf07e38644', 3);
INSERT INTO public.item_revision (user_id, item_id, revision) VALUES ('198fb55b-92b8-4edd-b869-04eeff91164a', 'bb60b08f-3644-4472-97d2-7ee4690199c3', 5);
INSERT INTO public.item_revision (user_id, item_id, revision) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', 'bb60b08f-3644-4472-97d2-7ee4690199c3', 3);
INSERT INTO public.item_revision (user_id, item_id, revision) VALUES ('440fa5f6-1afd-48db-b7b1-d6d11d438b62', '95f5dc86-ee35-480f-800e-a5a95a86766d', 4);
INSERT INTO public.membership (id, group_id, user_id, role, status, invited_email, invited_at) VALUES ('22b58b76-91b0-47b5-8562-36f6ab000104', '30262bf2-67ae-4ebb-850f-8eceb90fc3a6', '198fb55b-92b8-4edd-b869-04eeff91164a', 'owner', 'active', 'olga@example.com', '2027-01-10 23:47:34.344266+00');
INSERT INTO public.membership (id, group_id, user_id, role, status, invited_email, invited_at) VALUES ('a78ab539-a13d-43a1-8190-ea93f58daa8e', '30262bf2-67ae-4ebb-850f-8eceb90fc3a6', '440fa5f6-1afd-48db-b7b1-d6d11d438b62', 'member', 'active', 'milan@example.com', '2027-01-10 23:47:34.349399+00');
INSERT INTO public.rate_limit_window (key, request_count, expires_at) VALUES ('3ebe7987bd4d901df3ca28aff80639ded41ff678e8ec76ef951aa5848f575c03', 1, '2027-01-11 00:47:34.101985+00');
INSERT INTO public.rate_limit_window (key, request_count, expires_at) VALUES ('58deeeca0d73cc69d85ed29f578b21f7d66b382347ae227979654d07b75ee5c0', 1, '2027-01-11 00:47:34.206855+00');
INSERT INTO public.rate_limit_window (key, request_count, expires_at) VALUES ('d3cfea0cddb66dccbdf8784a335836e2000348577298e09f7e03ccd498caed66', 1, '2027-01-11 23:47:34.347964+00');
INSERT INTO public.sync_epoch (value) VALUES ('eafc831bd386');
INSERT INTO public.user_session (id, user_id, device_name, platform, created_at, last_used_at, revoked_at) VALUES ('61d2858f-d853-4a4a-8d22-62410950d29e', '198fb55b-92b8-4edd-b869-04eeff91164a', NULL, NULL, '2027-01-10 23:47:34.188598+00', '2027-01-10 23:47:34.188616+00', NULL);
INSERT INTO public.user_session (id, user_id, device_name, platform, created_at, last_used_at, revoked_at) VALUES ('9bdfbd62-fa1a-4b3a-ae68-23e09f0ed436', '440fa5f6-1afd-48db-b7b1-d6d11d438b62', NULL, NULL, '2027-01-10 23:47:34.260193+00', '2027-01-10 23:47:34.260209+00', NULL);
SELECT pg_catalog.setval('public.history_entry_id_seq', 2, true);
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
ALTER TABLE ONLY public.user_session
    ADD CONSTRAINT fk_user_session_user_id FOREIGN KEY (user_id) REFERENCES public.app_user(id) ON DELETE CASCADE;
