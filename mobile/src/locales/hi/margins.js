export default {
  cost: 'आपका खर्च',
  private: 'यह सिर्फ़ आपकी कंपनी को दिखता है, पार्टी को कभी नहीं।',
  parts: { hire: 'गाड़ी का किराया', diesel: 'डीज़ल', other: 'टोल और दूसरे खर्च' },
  add: 'खर्च लिखें',
  change: 'खर्च बदलें',
  margin: 'मुनाफ़ा',
  by: { job: 'काम', route: 'रूट', shipper: 'पार्टी' },
  shareOf: '{{earned}} का {{percent}}%',
  lossOf: '{{earned}} पर {{percent}}% घाटा',
  someJobs: '{{jobs}} में से {{costed}} काम का खर्च लिखा है',
  noCost: 'खर्च नहीं लिखा',
  howTo: 'मुनाफ़ा देखने के लिए काम खोलकर गाड़ी का किराया या डीज़ल लिखें। यह किसी पार्टी को नहीं दिखता।',
};
