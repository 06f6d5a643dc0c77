import type { PropsWithChildren } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';

interface PreviewDialogProps extends PropsWithChildren {
    title: string;
    onClose: () => void;
}

/** Stands in for a window of the phone's operating system. */
export function PreviewDialog({ title, onClose, children }: PreviewDialogProps) {
    return (
        <Modal transparent onRequestClose={onClose}>
            <View style={styles.backdrop}>
                <View style={styles.dialog}>
                    <Text style={styles.title}>{title}</Text>
                    {children}
                    <Button title="Close" color="dimgray" onPress={onClose} />
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000080' },
    dialog: { width: 300, gap: 12, padding: 20, borderRadius: 12, backgroundColor: 'white' },
    title: { fontSize: 16, fontWeight: 'bold' }
});
