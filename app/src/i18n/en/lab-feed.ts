export const labFeed = {
  title: 'Lab inbox',
  subtitle: 'Results that need a decision',
  empty: 'Nothing is waiting',
  emptyHint: 'Results that match their orders reach patients by themselves.',
  received: 'Message {{number}} · {{when}}',
  critical: 'Holds a critical value',
  saveFile: 'Save file',
  superseded: 'Out of date: do not use',
  older: 'Older than the report',
  noValue: 'No value',
  patientSees: 'The patient now sees {{value}}',
  patientSeesNone: 'The patient sees no value: it was withdrawn or not performed',
  showAll: 'Show all {{total}}',
  openOrder: 'Open order',
  reasons: {
    no_order: { title: 'No order matches', advice: 'Find the order that these results belong to.' },
    order_cancelled: {
      title: 'The order is cancelled',
      advice: 'It takes no results. If the patient has another order, assign them to that.',
    },
    patient_differs: {
      title: 'The patient differs',
      advice:
        "If the order has a typo, correct it and publish. If the mistake is the lab's, ask it to send the results again.",
    },
    patient_corrected: {
      title: 'The patient now matches',
      advice: 'The results can be published.',
    },
    patient_missing: {
      title: 'No sex or birth date was sent',
      advice: "Check with the lab that these results are this patient's.",
    },
    sampling_time: {
      title: 'The sampling time is impossible',
      advice:
        "It is in the future or before the patient's birth. Publishing uses the order's own time, or else the present.",
    },
    conflict: {
      title: 'Differs from the report',
      advice: 'A value was already published or withdrawn. Ask the lab which is right.',
    },
    older: {
      title: 'An older value came late',
      advice:
        "By the lab's own time stamps, the report is newer. Use this only if the lab confirms it.",
    },
    partly_older: {
      title: 'Differs from the report',
      advice:
        'Ask the lab which values are right. Using the new ones leaves those marked as older waiting here.',
    },
    superseded: {
      title: 'The message is out of date',
      advice:
        'The lab has since corrected or withdrawn these results. Dismiss them, and do not pass them on.',
    },
    ambiguous: {
      title: 'Unclear which value is meant',
      advice: 'The report may hold a wrong value. Ask the lab, and change it in the order.',
    },
    unshowable: {
      title: "Can't be shown in a report",
      advice: 'Enter the result in the order by hand, or get it to the patient another way.',
    },
    unreadable: {
      title: "The message can't be read",
      advice: 'Nothing of it was published. The lab has to mend it and send it again.',
    },
    failed: {
      title: 'The server could not apply a message',
      advice: 'Nothing of it was published. Tell your administrator.',
    },
  },
  line: 'Line {{line}}',
  faults: {
    no_header: 'It does not begin with a header (MSH).',
    message_type: 'It is not marked as a result (MSH-9).',
    version: 'Its version of HL7 is not supported (MSH-12).',
    unknown_charset: 'Its character set is not supported (MSH-18).',
    wrong_charset: 'Its text is not in the expected character set (MSH-18).',
    broken_segment: 'A segment is split over several lines.',
    no_request: 'The order and the test are not named (OBR).',
    bad_time: 'The sampling time is not a real date (OBR-7).',
    no_code: 'A value has no analyte code (OBX-3).',
    bad_number: "A number can't be read (OBX-5).",
    too_large: 'It is too large.',
  },
  intents: {
    correction: 'Correction',
    not_performed: 'Not performed',
    withdrawal: 'Withdrawal',
    pending: 'Not final: not shown',
    no_result: 'No result',
    unknown: 'Unknown status',
  },
  patient: {
    sent: 'In the message',
    ordered: 'In the order',
    differs: '{{value}} (differs)',
    missing: { name: 'No name', sex: 'No sex given', birthDate: 'No birth date given' },
  },
  correct: { open: 'Correct patient' },
  release: {
    open: 'Publish results',
    title: 'Publish these results?',
    message: '{{name}}, order {{number}}. The patient is told at once.',
    action: 'Publish',
    done: 'Applied to the order',
  },
  assign: {
    open: 'Assign to an order',
    title: 'Whose results are these?',
    search: 'Order number, surname or phone',
    born: 'Born {{date}}',
    none: 'No such order. Try the surname alone, or a phone number.',
    more: 'There are more. Type the full name or a phone number.',
    check: 'Is this the same patient?',
    tests: 'Sent: {{sent}}\nOrdered on {{date}}: {{ordered}}',
    action: 'Assign and publish',
    back: 'Choose another order',
  },
  replace: {
    open: 'Use the new value',
    older: 'Use the older value',
    withdraw: 'Withdraw the value',
    title: 'Change the report',
    whose: '{{name}}, order {{number}}',
  },
  dismiss: { open: 'Dismiss', title: 'Dismiss without publishing', action: 'Take off the list' },
  errors: {
    patient_differs:
      'The sex or birth date differs. If the order has a typo, correct its patient first.',
    value_changed: 'The report has just changed. Close this and check the values again',
    unreadable_attachment: 'This file came damaged. Ask the lab to send it again',
    not_releasable: "This can't be published from here",
    already_handled: 'Someone has already dealt with this',
  },
  validation: {},
};
