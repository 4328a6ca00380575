USER_ID = "6f1f1d3e-8c0b-4d55-9a53-0c3a5f0d7b21"

RELEASE_1_0_FIELDS = {
    "kind": "vehicle",
    "category": "leasing",
    "name": "Škoda Octavia",
    "amountMinor": 10**12,
    "currency": "CZK",
    "cycle": "monthly",
    "cycleInterval": 6,
    "billingDay": 31,
    "startDate": "2026-01-31",
    "nextDate": "2027-07-31",
    "autoRenew": True,
    "reminderDays": 60,
    "extraReminderDays": [365, 0],
    "noticePeriodCount": 3,
    "noticePeriodUnit": "month",
    "termEndDate": "2029-01-31",
    "trialEndDate": "2026-02-28",
    "lastPaymentDate": "2030-01-31",
    "cancelled": True,
    "deleted": False,
    "vehiclePlate": "1AB 2345",
    "documentNumber": "L-77",
    "holderName": "Jiří Novák",
    "notes": "First line\nSecond line",
}
# Every field that a phone can write, each with a value other than its default.
EVERY_FIELD = RELEASE_1_0_FIELDS | {
    "serviceId": "skoda",
    "mark": "monogram",
    "amountVaries": True,
    "reimbursementMinor": 600,
    "paymentMethod": "Visa 4242",
    "statementDescriptors": ["skoda fin"],
    "dismissedFindings": ["price 1299"],
    "dateEstimated": True,
    "billingMonths": [1, 7],
    "cancellationDate": "2028-01-31",
    "responsibleUserId": USER_ID,
    "warrantyMonths": 24,
    "providerName": "Škoda Financial",
    "contractNumber": "C-1",
    "providerPhone": "+420 111 222 333",
    "providerEmail": "leasing@example.com",
    "providerWebsite": "https://example.com",
    "providerAddress": "Hlavní 1\nPraha",
    "charges": {
        "2027-01-31": {
            "state": "paid",
            "amountMinor": 0,
            "currency": "CZK",
            "paidDate": "2027-02-01",
            "recordedBy": USER_ID,
            "source": "statement",
            "documentNumber": "L-76",
        }
    },
    "priceChanges": {
        "2028-01-01": {"amountMinor": 5, "currency": "CZK", "cycle": "monthly", "cycleInterval": 6}
    },
    "earlierDueDates": {"2026-12-31": {"amountMinor": 4, "currency": "CZK"}},
    "earlierReimbursements": {"2026-12-31": {"amountMinor": 3, "currency": "CZK"}},
    "pauses": {"2027-08-01": "9999-12-31"},
    "tasks": {
        USER_ID: {
            "title": "Send the new address",
            "kind": "moving",
            "createdDate": "2027-01-01",
            "completedBy": USER_ID,
            "completedAt": "2027-01-02T03:04:05.678Z",
        }
    },
}
