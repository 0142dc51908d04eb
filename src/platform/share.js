import Share from 'react-native-share';

export const share = {
  shareText: message => Share.open({message, failOnCancel: false}),
};
